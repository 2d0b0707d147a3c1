import type { MediaPicker, PickedFile } from '@domain/MediaPicker';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { MAX_PHOTO_DIMENSION } from '@sidefoot/api-contract/constants';
import { Image as ImageCompressor } from 'react-native-compressor';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

const JPEG_QUALITY = 0.8;

async function compressPhoto(originalUri: string): Promise<PickedFile> {
  const uri = await ImageCompressor.compress(originalUri, {
    compressionMethod: 'manual',
    maxWidth: MAX_PHOTO_DIMENSION,
    maxHeight: MAX_PHOTO_DIMENSION,
    quality: JPEG_QUALITY,
    output: 'jpg',
  });
  const name = 'photo.jpg';
  return {
    kind: 'photo',
    name,
    sizeBytes: null,
    uri,
    formDataPart: { uri, name, type: 'image/jpeg' },
  };
}

function compressPhotos({
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): Promise<PickedFile[]> {
  if (errorCode) {
    throw new Error(`Image picker failed (errorCode=${errorCode}, errorMessage=${errorMessage})`);
  }
  return Promise.all(assets.flatMap(asset => asset.uri ?? []).map(compressPhoto));
}

async function pickPdf(): Promise<PickedFile[]> {
  try {
    const [document] = await pick({ type: [types.pdf] });
    const { uri } = document;
    const name = document.name ?? 'document.pdf';
    return [
      {
        kind: 'pdf',
        name,
        sizeBytes: document.size,
        uri,
        formDataPart: { uri, name, type: 'application/pdf' },
      },
    ];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

export const mediaPicker: MediaPicker = {
  async pickFiles(source, maxFileCount) {
    switch (source) {
      case 'camera':
        return compressPhotos(await launchCamera({ mediaType: 'photo' }));
      case 'library':
        return compressPhotos(
          await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxFileCount }),
        );
      case 'pdf':
        return pickPdf();
    }
  },
};
