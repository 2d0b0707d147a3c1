import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { afterEach, expect, it, vi } from 'vitest';

import {
  context,
  createLargeJpeg,
  createPdf,
  createSolidImage,
  createTestUpload,
  createTestUser,
  listMediaFiles,
  runDueJobs,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { decodeHeic } from './decodeHeic';
import { deleteUnattachedUploads } from './jobs';

const MEGABYTE = 1024 * 1024;

setUpTestServer();
afterEach(() => vi.restoreAllMocks());

async function uploadFile(content: Buffer, fileName = 'photo.jpg') {
  const user = await createTestUser();
  const body = new FormData();
  body.append('file', new Blob([content]), fileName);
  const response = await sendRequest('POST /media', { user, body });
  const downloadImage = async (url: string) =>
    sharp((await sendRequest(`GET ${url}`, { user })).content);
  return { ...response, downloadImage };
}

it('acceptance check 7: rejects a 12 MB PDF with 413 file_too_large', async () => {
  expect(await uploadFile(createPdf(12 * MEGABYTE))).toMatchObject({
    status: 413,
    body: { error: { code: 'file_too_large' } },
  });
});

it('acceptance check 7: makes a thumbnail of a 2 MB JPEG', async () => {
  const { body: attachment, downloadImage } = await uploadFile(await createLargeJpeg());

  expect(await (await downloadImage(attachment.thumbnailUrl)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 640,
  });
});

it.each([
  { sizeBytes: 10 * MEGABYTE, expectedStatus: 200 },
  { sizeBytes: 10 * MEGABYTE + 1, expectedStatus: 413 },
])('returns $expectedStatus for $sizeBytes bytes', async ({ sizeBytes, expectedStatus }) => {
  expect((await uploadFile(createPdf(sizeBytes))).status).toBe(expectedStatus);
});

it('turns a photo upright and fits it within 2048 px', async () => {
  const photo = await createSolidImage(4096, 2048)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  expect((await uploadFile(photo)).body).toMatchObject({ width: 1024, height: 2048 });
});

it('stores a photo without its GPS metadata', async () => {
  const photo = await createSolidImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { body: attachment, downloadImage } = await uploadFile(photo);

  expect(await sharp(photo).metadata()).toHaveProperty('exif');
  expect(await (await downloadImage(attachment.url)).metadata()).not.toHaveProperty('exif');
});

it('makes an upright JPEG thumbnail of a HEIC photo', async () => {
  // Coded as 128 x 64 with a white left half, and a rotation that puts that half at the top.
  const { body: attachment, downloadImage } = await uploadFile(
    await readFile('test/files/rotated.heic'),
  );

  const thumbnail = await downloadImage(attachment.thumbnailUrl);
  expect(await thumbnail.metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 128 });
  const pixels = await thumbnail.greyscale().threshold().raw().toBuffer();
  expect([pixels.at(0), pixels.at(-1)]).toEqual([255, 0]);
});

it('does not decode a HEIC photo that exceeds the pixel limit', async () => {
  expect(await decodeHeic(await readFile('test/files/rotated.heic'), 64 * 128 - 1)).toMatchObject({
    pixels: null,
  });
});

it('logs why a HEIC photo cannot be decoded', async () => {
  const logWarning = vi.spyOn(context.logger, 'warn');

  await uploadFile((await readFile('test/files/rotated.heic')).subarray(0, 200));

  expect(logWarning.mock.lastCall[0].err.message).toContain('HEIF image not found');
});

it('returns 413 when decoding a HEIC photo times out', async () => {
  // The first timeout is that of receiving the request.
  vi.spyOn(AbortSignal, 'timeout')
    .mockReturnValueOnce(new AbortController().signal)
    .mockReturnValueOnce(AbortSignal.abort());

  expect(await uploadFile(await readFile('test/files/rotated.heic'))).toMatchObject({
    status: 413,
    body: { error: { userMessage: expect.stringContaining('took too long') } },
  });
});

it('returns 500 when the HEIC worker fails', async () => {
  process.once('worker', worker => worker.emit('error', new Error('ERR_WORKER_INIT_FAILED')));

  expect((await uploadFile(await readFile('test/files/rotated.heic'))).status).toBe(500);
});

it('takes the type and the extension from the content, not from the name', async () => {
  const { body: attachment } = await uploadFile(
    await createSolidImage().png().toBuffer(),
    'Aufstellung für Freitag.pdf',
  );

  expect(attachment).toMatchObject({ mime: 'image/png', name: 'Aufstellung für Freitag.png' });
});

it.each([
  ['an empty file', 'unsupported_file_type', async () => Buffer.alloc(0)],
  [
    'an SVG',
    'unsupported_file_type',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
  ],
  [
    'a truncated JPEG',
    'unsupported_file_type',
    async () => (await createLargeJpeg()).subarray(0, 50_000),
  ],
  [
    'a truncated HEIC',
    'unsupported_file_type',
    async () => (await readFile('test/files/rotated.heic')).subarray(0, 200),
  ],
  ['a 51-megapixel image', 'image_too_large', () => createSolidImage(8500, 6000).jpeg().toBuffer()],
])('rejects %s with %s and leaves no file', async (_name, expectedCode, createContent) => {
  const filesBefore = await listMediaFiles();

  const response = await uploadFile(await createContent());

  expect(response.body.error.code).toBe(expectedCode);
  expect(await listMediaFiles()).toEqual(filesBefore);
});

it('returns 400 for a request that is not multipart', async () => {
  expect(
    (await sendRequest('POST /media', { user: await createTestUser(), body: {} })).status,
  ).toBe(400);
});

it('deletes only the unattached uploads after a day', async () => {
  const user = await createTestUser();
  const [attached] = [await createTestUpload(user.id), await createTestUpload(user.id)];
  await sendRequest('PUT /me/photo', { user, body: { attachmentId: attached.id } });
  context.clock.advanceTime({ hours: 25 });

  await deleteUnattachedUploads(context);
  await runDueJobs();

  expect((await listMediaFiles()).sort()).toEqual([
    `${attached.id}.full`,
    `${attached.id}.thumbnail`,
  ]);
});
