import type { MediaPicker, PickedFile, PickResult } from '@domain/MediaPicker';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {
  MAX_PHOTO_DIMENSION,
  MAX_UPLOAD_BYTES,
  PDF_MIME_TYPE,
} from '@sidefoot/api-contract/constants';
import { Image as ImageCompressor } from 'react-native-compressor';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';

const JPEG_QUALITY = 0.8;
const DEFAULT_PDF_NAME = 'document.pdf';

let latestLaunch = Promise.resolve<ImagePickerResponse>({});

async function compressPhoto({ uri: originalUri, width = 0 }: Asset): Promise<PickedFile> {
  // The picker also returns a uri for a photo that it could not load. On iOS, compressing that uri
  // raises an NSException, which crashes the app.
  if (!originalUri || width <= 0) {
    throw new Error(`Photo is unreadable (width=${width})`);
  }
  const uri = await ImageCompressor.compress(originalUri, {
    // 'manual' would also enlarge a small photo to the maximum.
    compressionMethod: 'auto',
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

async function collectFiles(pendingFiles: Promise<PickedFile>[]): Promise<PickResult> {
  const results = await Promise.allSettled(pendingFiles);
  const files = results.filter(result => result.status === 'fulfilled').map(result => result.value);
  return { files, unreadableCount: results.length - files.length };
}

/**
 * Waits for the previous launch, which can still be downloading from iCloud. The iOS module holds
 * one callback, so overlapping launches would call it twice, which is fatal.
 */
async function pickPhotos(launchPicker: () => Promise<ImagePickerResponse>): Promise<PickResult> {
  latestLaunch = latestLaunch.then(launchPicker, launchPicker);
  const { errorCode, errorMessage, assets = [] } = await latestLaunch;
  if (errorCode) {
    throw new Error(`Image picker failed (errorCode=${errorCode}, errorMessage=${errorMessage})`);
  }
  return collectFiles(assets.map(compressPhoto));
}

/**
 * On Android, React Native takes an upload's length from InputStream.available(), which is too
 * small for the content:// URI of a provider that streams.
 */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: DEFAULT_PDF_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed (copyError=${copy.copyError})`);
  }
  return copy.localUri;
}

async function preparePdf(document: DocumentPickerResponse): Promise<PickedFile> {
  // An oversized file is never uploaded, so it is not downloaded either.
  const isTooLarge = (document.size ?? 0) > MAX_UPLOAD_BYTES;
  const uri = isTooLarge ? document.uri : await copyToCache(document.uri);
  const name = document.name ?? DEFAULT_PDF_NAME;
  return {
    kind: 'pdf',
    name,
    sizeBytes: document.size,
    uri,
    formDataPart: { uri, name, type: PDF_MIME_TYPE },
  };
}

async function pickPdfs(): Promise<DocumentPickerResponse[]> {
  try {
    return await pick({ type: [types.pdf] });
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
        return pickPhotos(() => launchCamera({ mediaType: 'photo' }));
      case 'library':
        return pickPhotos(() =>
          launchImageLibrary({ mediaType: 'photo', selectionLimit: maxFileCount }),
        );
      case 'pdf':
        return collectFiles((await pickPdfs()).map(preparePdf));
    }
  },
};
