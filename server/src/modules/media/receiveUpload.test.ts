import { once } from 'node:events';
import { mkdtemp, readdir } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import path from 'node:path';

import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import {
  context,
  createPdf,
  createTestSession,
  createTestUpload,
  createTestUser,
  listMediaFiles,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { server } from '../../../../test/server/testServer';
import { storeUpload } from './storeUpload';

setUpTestServer();

let temporaryDirectory: string;

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(path.join(context.config.MEDIA_DIR, 'tmp-'));
  vi.stubEnv('TMPDIR', temporaryDirectory);
});

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

function uploadFile(user: { id: string }, content: Buffer, headers = {}) {
  const body = new FormData();
  body.append('file', new Blob([content]), 'rules.pdf');
  return sendRequest('POST /media', { user, body, headers });
}

/** Sends a PDF without the closing boundary, and leaves the request open. */
async function startUpload() {
  const { accessToken } = await createTestSession((await createTestUser()).id);
  const request = createHttpRequest(`${server.listeningOrigin}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  // destroy() emits "socket hang up".
  request.on('error', () => {});
  onTestFinished(() => void request.destroy());
  request.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  request.write(createPdf());
  return request;
}

function waitForTemporaryFiles(expectedCount: number) {
  return expect
    .poll(() => readdir(temporaryDirectory), { timeout: 10_000 })
    .toHaveLength(expectedCount);
}

async function createUserWithUploads(uploadCount: number) {
  const user = await createTestUser();
  await Promise.all(
    Array.from({ length: uploadCount }, () => createTestUpload(user.id, createPdf())),
  );
  return user;
}

it.each([
  { expectedStatus: 200, content: createPdf() },
  { expectedStatus: 413, content: createPdf(11 * 1024 * 1024) },
  { expectedStatus: 415, content: Buffer.from('text') },
])('leaves no temporary file after status $expectedStatus', async ({ expectedStatus, content }) => {
  const response = await uploadFile(await createTestUser(), content);

  expect(response.status).toBe(expectedStatus);
  expect(await readdir(temporaryDirectory)).toEqual([]);
});

it('returns 400 for a body that ends before its closing boundary', async () => {
  const request = await startUpload();

  const [response] = await once(request.end(), 'response');

  expect(response.statusCode).toBe(400);
});

it('removes the temporary file of an upload that is aborted while it arrives', async () => {
  const request = await startUpload();
  await waitForTemporaryFiles(1);

  request.destroy();

  await waitForTemporaryFiles(0);
});

it('removes the temporary file of a stalled upload at its timeout', async () => {
  const timeoutController = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
  await startUpload();
  await waitForTemporaryFiles(1);

  timeoutController.abort();

  await waitForTemporaryFiles(0);
});

it('does not store an upload that is aborted while it is queued', async () => {
  const filesBefore = await listMediaFiles();
  const { id: userId } = await createTestUser();
  const queueBlocker = new AbortController();
  const blockingUpload = {
    fileName: 'empty',
    readContent: () => once(queueBlocker.signal, 'abort').then(() => Buffer.alloc(0)),
  };
  void Promise.allSettled([1, 2].map(() => storeUpload(context, userId, blockingUpload)));
  const [[serverSocket], request] = await Promise.all([
    once(server.server, 'connection'),
    startUpload(),
  ]);
  request.end('\r\n--boundary--\r\n');
  await waitForTemporaryFiles(1);

  request.destroy();
  await once(serverSocket, 'close');
  queueBlocker.abort();

  await waitForTemporaryFiles(0);
  expect(await listMediaFiles()).toEqual(filesBefore);
});

it('stores an upload while 10 slow uploads are arriving', async () => {
  await Promise.all(Array.from({ length: 10 }, startUpload));
  await waitForTemporaryFiles(10);

  expect((await uploadFile(await createTestUser(), createPdf())).status).toBe(200);
});

it('returns 503 when TMPDIR cannot be written', async () => {
  vi.stubEnv('TMPDIR', path.join(temporaryDirectory, 'missing'));

  expect((await uploadFile(await createTestUser(), createPdf())).status).toBe(503);
});

it('returns 429 before it inspects the file when the user has 100 unattached uploads', async () => {
  const user = await createUserWithUploads(100);

  expect((await uploadFile(user, Buffer.from('text'))).status).toBe(429);
});

it('returns the 100th upload when its Idempotency-Key is repeated', async () => {
  const user = await createUserWithUploads(99);
  const headers = { 'idempotency-key': 'key' };
  const { body: attachment } = await uploadFile(user, createPdf(), headers);

  expect(await uploadFile(user, createPdf(), headers)).toMatchObject({
    status: 200,
    body: attachment,
  });
});
