import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  context,
  createTestMatch,
  createTestMatchChat,
  createTestUpload,
  joinTestMatch,
  listTestMessages,
  listTestNotifications,
  registerTestDevice,
  runDueJobs,
  sendRequest,
  sendTestMessage,
  setServerTime,
  setUpTestServer,
} from '../../../../test/server';
import { BLOCK_DIRECTIONS } from '../../../../test/server/blockDirections';
import { connectUser } from '../../../../test/server/TestSocket';
import { openDirectConversation } from '../conversations/inbox';
import { toggleReaction } from '../conversations/messages';

setUpTestServer();

let user, other, organizerId, conversationId;

beforeEach(async () => {
  const chat = await createTestMatchChat();
  ({ conversationId, recipient: user, sender: other } = chat);
  organizerId = chat.match.organizerId;
});

async function listInbox() {
  return (await sendRequest('GET /conversations', { user })).body.items;
}

function advanceOneMinute() {
  setServerTime(addMinutes(context.clock.now(), 1));
}

it('acceptance check 9: hides the blocked user’s messages, and refuses their direct conversation', async () => {
  await sendTestMessage(other.id, conversationId);

  await sendRequest(`PUT /blocks/${other.id}`, { user });

  expect(await listTestMessages(user, conversationId)).toEqual([]);
  expect(
    (await sendRequest('POST /conversations/direct', { user: other, body: { userId: user.id } }))
      .status,
  ).toBe(403);
});

describe.each(BLOCK_DIRECTIONS)('when the user is $role', ({ createBlock }) => {
  it('omits the other’s messages', async () => {
    await sendTestMessage(other.id, conversationId);
    await sendTestMessage(organizerId, conversationId);

    await createBlock(user, other);

    expect(await listTestMessages(user, conversationId)).toMatchObject([{ authorId: organizerId }]);
  });

  it('omits a third person’s quote of the other', async () => {
    const { id: replyToId } = await sendTestMessage(other.id, conversationId);
    await sendTestMessage(organizerId, conversationId, { replyToId });

    await createBlock(user, other);

    expect(await listTestMessages(user, conversationId)).toMatchObject([{ replyTo: null }]);
  });

  it('omits the other’s reactions', async () => {
    const message = await sendTestMessage(user.id, conversationId);
    await toggleReaction(context, other.id, message.id);

    await createBlock(user, other);

    expect(await listTestMessages(user, conversationId)).toMatchObject([{ ballReactions: [] }]);
  });

  it('refuses the other’s attachments', async () => {
    const upload = await createTestUpload(other.id);
    await sendTestMessage(other.id, conversationId, { attachmentIds: [upload.id] });

    await createBlock(user, other);

    expect((await sendRequest(`GET ${upload.url}`, { user })).status).toBe(404);
  });

  it('previews the newest message of someone else', async () => {
    await sendTestMessage(organizerId, conversationId, { body: 'Visible' });
    await sendTestMessage(other.id, conversationId);

    await createBlock(user, other);

    expect(await listInbox()).toMatchObject([{ lastMessage: { body: 'Visible' } }]);
  });

  it('counts none of the other’s messages as unread', async () => {
    await sendTestMessage(other.id, conversationId);

    await createBlock(user, other);

    expect(await listInbox()).toMatchObject([{ unreadCount: 0 }]);
    expect((await sendRequest('GET /conversations/unread-counts', { user })).body.match).toBe(0);
  });

  it('keeps the order of the inbox when the other writes', async () => {
    await createBlock(user, other);
    advanceOneMinute();
    const newerMatch = await createTestMatch();
    await joinTestMatch(user.id, newerMatch.id);
    advanceOneMinute();

    await sendTestMessage(other.id, conversationId);

    expect(await listInbox()).toMatchObject([{ id: newerMatch.id }, { id: conversationId }]);
  });

  it('omits their direct conversation from the inbox', async () => {
    const direct = await openDirectConversation(context, user.id, other.id);
    await sendTestMessage(user.id, direct.id);

    await createBlock(user, other);

    expect(await listInbox()).toMatchObject([{ id: conversationId }]);
  });

  it('refuses a message in their direct conversation', async () => {
    const direct = await openDirectConversation(context, user.id, other.id);
    await createBlock(user, other);
    const socket = await connectUser(user);

    const response = await socket.sendRequest('message.send', {
      conversationId: direct.id,
      clientMessageId: randomUUID(),
      body: 'Hello',
    });

    expect(response.payload.error.code).toBe('messaging_unavailable');
  });

  it('sends no socket frame with the other’s message, reaction or quote', async () => {
    const earlierMessage = await sendTestMessage(organizerId, conversationId);
    await createBlock(user, other);
    const socket = await connectUser(user);

    const { id: replyToId } = await sendTestMessage(other.id, conversationId);
    await toggleReaction(context, other.id, earlierMessage.id);
    const lastMessage = await sendTestMessage(organizerId, conversationId, { replyToId });

    await socket.waitForFrame(frame => frame.payload?.id === lastMessage.id);
    expect(JSON.stringify(socket.frames)).not.toContain(other.id);
  });

  it('causes no push or notification for the other’s reply', async () => {
    const { headers } = await registerTestDevice(user.id, 'android');
    const { id: replyToId } = await sendTestMessage(user.id, conversationId);
    await createBlock(user, other);

    await sendTestMessage(other.id, conversationId, { replyToId });
    advanceOneMinute();
    await runDueJobs();

    expect((await sendRequest('POST /me/device/poll', { headers })).body.items).toEqual([]);
    expect(await listTestNotifications(user.id)).toEqual([]);
  });

  it('refuses the other’s reaction to the user’s message', async () => {
    const message = await sendTestMessage(user.id, conversationId);
    await createBlock(user, other);

    await expect(toggleReaction(context, other.id, message.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
