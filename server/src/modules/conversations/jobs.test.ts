import { randomBytes } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  context,
  createTestDirectChat,
  readTestMessage,
  runDueJobs,
  sendRequest,
  sendTestMessage,
  setUpTestServer,
} from '../../../../test/server';

setUpTestServer();

async function createChatWithDevice() {
  const chat = await createTestDirectChat();
  const token = randomBytes(32).toString('hex');
  await sendRequest('PUT /me/device', {
    user: chat.recipient,
    body: {
      deviceToken: { platform: 'ios', token, environment: 'production' },
      uses24HourClock: false,
    },
  });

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
