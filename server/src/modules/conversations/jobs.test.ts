import { expect, it } from 'vitest';

import {
  context,
  createTestDirectChat,
  readTestMessage,
  registerTestDevice,
  runDueJobs,
  sendRequest,
  sendTestMessage,
  setUpTestServer,
} from '../../../../test/server';
import { deleteMessage } from './messages';

setUpTestServer();

async function createChatWithDevice() {
  const chat = await createTestDirectChat();
  const { token } = await registerTestDevice(chat.recipient.id, 'ios');

  async function deliverPushes() {
    context.clock.advanceTime({ seconds: 3 });
    await runDueJobs();
    return context.pushSender.listMessages(token);
  }
  return { ...chat, deliverPushes };
}

it('pushes only the newest of several unread messages', async () => {
  const { conversationId, sender, deliverPushes } = await createChatWithDevice();

  await sendTestMessage(sender.id, conversationId, { body: 'First' });
  await sendTestMessage(sender.id, conversationId, { body: 'Second' });

  expect(await deliverPushes()).toMatchObject([
    { title: 'Sender', body: 'Second', path: `/conversations/${conversationId}` },
  ]);
});

it('pushes again for a message that follows a push', async () => {
  const { conversationId, sender, deliverPushes } = await createChatWithDevice();
  await sendTestMessage(sender.id, conversationId);
  await deliverPushes();

  await sendTestMessage(sender.id, conversationId);

  expect(await deliverPushes()).toHaveLength(2);
});

it('pushes nothing to a member who has read the message', async () => {
  const { conversationId, sender, recipient, deliverPushes } = await createChatWithDevice();

  await readTestMessage(recipient.id, await sendTestMessage(sender.id, conversationId));

  expect(await deliverPushes()).toEqual([]);
});

it('pushes nothing to a member who muted the conversation', async () => {
  const { conversationId, sender, recipient, deliverPushes } = await createChatWithDevice();
  await sendRequest(`PUT /conversations/${conversationId}/mute`, {
    user: recipient,
    body: { isMuted: true },
  });

  await sendTestMessage(sender.id, conversationId);

  expect(await deliverPushes()).toEqual([]);
});

it('withdraws the queued push of a deleted message', async () => {
  const { conversationId, sender, recipient, deliverPushes } = await createChatWithDevice();
  const { headers } = await registerTestDevice(recipient.id, 'android');
  const message = await sendTestMessage(sender.id, conversationId);
  await deliverPushes();

  await deleteMessage(context, sender.id, message.id);

  expect((await sendRequest('POST /me/device/poll', { headers })).body.items).toEqual([]);
});
