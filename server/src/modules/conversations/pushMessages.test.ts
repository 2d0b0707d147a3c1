import { expect, it, onTestFinished, vi } from 'vitest';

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
import { startWorker } from '../../worker';
import { deleteMessage } from './messages';
import { pushDueMessages } from './pushMessages';

setUpTestServer();

async function createChatWithDevice() {
  const chat = await createTestDirectChat();
  const { token } = await registerTestDevice(chat.recipient.id, 'ios');

  async function deliverPushes() {
    context.clock.advanceTime({ seconds: 3 });
    await runDueJobs();
    return context.pushSender.listMessages(token);
  }
  return { ...chat, token, deliverPushes };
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

it('does not push a message that is less than 3 seconds old along with an earlier one', async () => {
  const { conversationId, sender, token } = await createChatWithDevice();
  await sendTestMessage(sender.id, conversationId, { body: 'First' });
  context.clock.advanceTime({ seconds: 3 });
  await sendTestMessage(sender.id, conversationId, { body: 'Second' });

  await pushDueMessages(context);

  expect(context.pushSender.listMessages(token)).toMatchObject([{ body: 'First' }]);
});

it('pushes each message of a batch to its own conversation only', async () => {
  const [firstChat, secondChat] = [await createChatWithDevice(), await createChatWithDevice()];

  await sendTestMessage(firstChat.sender.id, firstChat.conversationId, { body: 'First' });
  await sendTestMessage(secondChat.sender.id, secondChat.conversationId, { body: 'Second' });

  expect(await firstChat.deliverPushes()).toMatchObject([{ body: 'First' }]);
  expect(await secondChat.deliverPushes()).toMatchObject([{ body: 'Second' }]);
});

it('pushes a message that becomes due while the worker runs', async () => {
  const { conversationId, sender, token } = await createChatWithDevice();
  onTestFinished(startWorker(context).stop);
  await sendTestMessage(sender.id, conversationId);

  context.clock.advanceTime({ seconds: 3 });

  await expect
    .poll(() => context.pushSender.listMessages(token), { timeout: 5000 })
    .toHaveLength(1);
});

it('pushes a message once when two processes poll in parallel', async () => {
  const { conversationId, sender, token } = await createChatWithDevice();
  await sendTestMessage(sender.id, conversationId);
  context.clock.advanceTime({ seconds: 3 });

  await Promise.all([pushDueMessages(context), pushDueMessages(context)]);

  expect(context.pushSender.listMessages(token)).toHaveLength(1);
});

it('does not push a message again when its claim expires', async () => {
  const { conversationId, sender, deliverPushes } = await createChatWithDevice();
  await sendTestMessage(sender.id, conversationId);
  await deliverPushes();

  context.clock.advanceTime({ minutes: 5 });

  expect(await deliverPushes()).toHaveLength(1);
});

it('pushes a failed batch again after 5 minutes', async () => {
  const { conversationId, sender, deliverPushes } = await createChatWithDevice();
  await sendTestMessage(sender.id, conversationId);
  const sendPush = vi.spyOn(context.pushSender, 'sendPush').mockRejectedValue(new Error('Failure'));
  await expect(deliverPushes()).rejects.toThrow('Failure');
  sendPush.mockRestore();

  context.clock.advanceTime({ minutes: 5 });

  expect(await deliverPushes()).toHaveLength(1);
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
