import { pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Image: { compress: async (uri, { maxWidth }) => `${uri}.${maxWidth}.jpg` },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: {},
}));

it('returns a compressed JPEG for a picked photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });

  expect(await mediaPicker.pickFiles('library', 4)).toMatchObject([
    { kind: 'photo', formDataPart: { uri: 'file:///a.heic.2048.jpg', type: 'image/jpeg' } },
  ]);
});

it('names a PDF whose provider reports no name', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: null, size: 900 }]);

  expect(await mediaPicker.pickFiles('pdf', 1)).toMatchObject([
    {
      sizeBytes: 900,
      formDataPart: { uri: 'content://1', name: 'document.pdf', type: 'application/pdf' },
    },
  ]);
});

it.each(['camera', 'library', 'pdf'])(
  'returns no files when the %s picker is cancelled',
  async source => {
    launchCamera.mockResolvedValue({ didCancel: true });
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await mediaPicker.pickFiles(source, 1)).toEqual([]);
  },
);

it('rejects when the image picker resolves with an errorCode', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(mediaPicker.pickFiles('camera', 1)).rejects.toThrow('errorCode=camera_unavailable');
});

it('rejects when the document picker fails', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(mediaPicker.pickFiles('pdf', 1)).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});
