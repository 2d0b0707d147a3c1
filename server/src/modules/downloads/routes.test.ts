import { expect, it } from 'vitest';

import {
  context,
  createPdf,
  createTestMatchChat,
  createTestUpload,
  createTestUser,
  sendRequest,
  sendTestMessage,
  setUpTestServer,
} from '../../../../test/server';
import { deleteMessage } from '../conversations/messages';
import { leaveMatch } from '../matches/leaveMatch';
import { createSignedLink } from './service';

setUpTestServer();

async function sendPdf() {
  const chat = await createTestMatchChat();
  const pdf = await createTestUpload(chat.sender.id, createPdf());
  const message = await sendTestMessage(chat.sender.id, chat.conversationId, {
    attachmentIds: [pdf.id],
  });
  return { ...chat, pdf, message };
}

it('serves an attachment to a member of the conversation', async () => {
  const { pdf, recipient } = await sendPdf();

  expect((await sendRequest(`GET ${pdf.url}`, { user: recipient })).content).toEqual(createPdf());
});

it('returns 404 to a player who left the match', async () => {
  const { pdf, recipient, match } = await sendPdf();
  await leaveMatch(context, recipient.id, match.id);

  expect((await sendRequest(`GET ${pdf.url}`, { user: recipient })).status).toBe(404);
});

it('returns 404 after the message is deleted', async () => {
  const { pdf, sender, message } = await sendPdf();
  await deleteMessage(context, sender.id, message.id);

  expect((await sendRequest(`GET ${pdf.url}`, { user: sender })).status).toBe(404);
});

it('returns 404 for the unattached upload of another user', async () => {
  const upload = await createTestUpload((await createTestUser()).id);

  expect((await sendRequest(`GET ${upload.url}`, { user: await createTestUser() })).status).toBe(
    404,
  );
});

it.each([
  { seconds: 59, expectedStatus: 200 },
  { seconds: 60, expectedStatus: 404 },
])(
  'returns $expectedStatus for a signed link after $seconds seconds',
  async ({ seconds, expectedStatus }) => {
    const { pdf, recipient } = await sendPdf();
    const link = await createSignedLink(context, recipient.id, pdf.id);
    context.clock.advanceTime({ seconds });

    expect((await sendRequest(`GET ${link.url}`)).status).toBe(expectedStatus);
  },
);

it('returns 404 for the signature of another attachment', async () => {
  const [first, second] = [await sendPdf(), await sendPdf()];
  const link = await createSignedLink(context, first.recipient.id, first.pdf.id);

  expect((await sendRequest(`GET ${link.url.replace(first.pdf.id, second.pdf.id)}`)).status).toBe(
    404,
  );
});
