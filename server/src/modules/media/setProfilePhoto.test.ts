import { expect, it } from 'vitest';

import {
  context,
  createPdf,
  createTestUpload,
  createTestUser,
  listMediaFiles,
  runDueJobs,
  sendRequest,
  setUpTestServer,
} from '../../../../test/server';
import { setProfilePhoto } from './setProfilePhoto';

setUpTestServer();

it('serves the photo to another user', async () => {
  const { id: userId } = await createTestUser();

  const { photoUrl } = await setProfilePhoto(context, userId, (await createTestUpload(userId)).id);

  expect((await sendRequest(`GET ${photoUrl}`, { user: await createTestUser() })).status).toBe(200);
});

it('deletes the files of a removed photo', async () => {
  const { id: userId } = await createTestUser();
  const photo = await createTestUpload(userId);
  await setProfilePhoto(context, userId, photo.id);

  await setProfilePhoto(context, userId, null);
  await runDueJobs();

  expect((await listMediaFiles()).join()).not.toContain(photo.id);
});

it('keeps the photo when the request is repeated', async () => {
  const { id: userId } = await createTestUser();
  const photo = await createTestUpload(userId);
  await setProfilePhoto(context, userId, photo.id);

  expect(await setProfilePhoto(context, userId, photo.id)).toMatchObject({
    photoUrl: photo.thumbnailUrl,
  });
});

it('rejects a PDF', async () => {
  const { id: userId } = await createTestUser();
  const pdf = await createTestUpload(userId, createPdf());

  await expect(setProfilePhoto(context, userId, pdf.id)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
