import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Image as ImageCompressor } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn(async (uri, { maxWidth }) => `${uri}.${maxWidth}.jpg`) },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///copy.pdf' }]),
  pick: jest.fn(),
  types: {},
}));

beforeEach(() => jest.clearAllMocks());

it('returns a compressed JPEG for a picked photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.heic', width: 4032 }] });

  expect((await mediaPicker.pickFiles('library', 4)).files).toMatchObject([
    { kind: 'photo', formDataPart: { uri: 'file:///a.heic.2048.jpg', type: 'image/jpeg' } },
  ]);
});

it.each([0, -1])('counts a photo of width %i as unreadable without compressing it', async width => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.heic', width }] });

  expect(await mediaPicker.pickFiles('library', 4)).toEqual({ files: [], unreadableCount: 1 });
  expect(ImageCompressor.compress).not.toHaveBeenCalled();
});

it('keeps the other photos when one cannot be compressed', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: ['file:///a.heic', 'file:///b.heic'].map(uri => ({ uri, width: 4032 })),
  });
  ImageCompressor.compress.mockRejectedValueOnce(new Error('Decoding failed'));

  expect(await mediaPicker.pickFiles('library', 4)).toMatchObject({
    files: [{ uri: 'file:///b.heic.2048.jpg' }],
    unreadableCount: 1,
  });
});

it('launches the camera only after the previous pick has ended', async () => {
  const events = [];
  launchImageLibrary.mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve));
    events.push('library ended');
    return {};
  });
  launchCamera.mockImplementation(async () => {
    events.push('camera launched');
    return {};
  });

  await Promise.all([mediaPicker.pickFiles('library', 4), mediaPicker.pickFiles('camera', 1)]);

  expect(events).toEqual(['library ended', 'camera launched']);
});

it('returns a local copy of a PDF', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'rules.pdf', size: 900 }]);

  expect((await mediaPicker.pickFiles('pdf', 1)).files).toMatchObject([
    { formDataPart: { uri: 'file:///copy.pdf', name: 'rules.pdf' } },
  ]);
});

it('counts a PDF that cannot be copied as unreadable', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'rules.pdf', size: 900 }]);
  keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No data was copied' }]);

  expect(await mediaPicker.pickFiles('pdf', 1)).toEqual({ files: [], unreadableCount: 1 });
});

it('does not copy a 12 MB PDF', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'rules.pdf', size: 12 * 1024 * 1024 }]);

  await mediaPicker.pickFiles('pdf', 1);

  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('names a PDF whose provider reports no name', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: null, size: 900 }]);

  expect((await mediaPicker.pickFiles('pdf', 1)).files).toMatchObject([
    {
      sizeBytes: 900,
      formDataPart: { name: 'document.pdf', type: 'application/pdf' },
    },
  ]);
});

it.each(['camera', 'library', 'pdf'])(
  'returns no files when the %s picker is cancelled',
  async source => {
    launchCamera.mockResolvedValue({ didCancel: true });
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await mediaPicker.pickFiles(source, 1)).toEqual({ files: [], unreadableCount: 0 });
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
