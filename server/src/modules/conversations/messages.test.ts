import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  context,
  createTestDirectChat,
  createTestMatchChat,
  createTestUpload,
  createTestUser,
  listTestMessages,
  sendRequest,
  sendTestMessage,
  setUpTestServer,
} from '../../../../test/server';
import { deleteMessage, toggleReaction } from './messages';

setUpTestServer();

it('stores one message for parallel sends with the same clientMessageId', async () => {
  const { conversationId, sender } = await createTestDirectChat();
  const clientMessageId = randomUUID();

  await Promise.all(
    [1, 2, 3].map(() => sendTestMessage(sender.id, conversationId, { clientMessageId })),
  );

  expect(await listTestMessages(sender, conversationId)).toHaveLength(1);
});

it('numbers the parallel messages of two members without a gap', async () => {
  const { conversationId, sender, recipient } = await createTestDirectChat();

  await Promise.all(
    [sender, recipient, sender, recipient].map(author =>
      sendTestMessage(author.id, conversationId),
    ),
  );

  expect(
    (await listTestMessages(sender, conversationId)).map(message => message.sequenceNumber),
  ).toEqual([4, 3, 2, 1]);
});

it('continues a page of history where it ended although a message arrived', async () => {
  const { conversationId, sender: user } = await createTestDirectChat();
  await Promise.all([1, 2, 3].map(() => sendTestMessage(user.id, conversationId)));
  const route = `GET /conversations/${conversationId}/messages`;
  const { nextCursor } = (await sendRequest(route, { user, query: { limit: '2' } })).body;
  await sendTestMessage(user.id, conversationId);

  const response = await sendRequest(route, { user, query: { cursor: nextCursor } });

  expect(response.body).toMatchObject({
    items: [{ sequenceNumber: 1 }],
    nextCursor: null,
    lastSequenceNumber: 4,
  });
});

it('quotes the message that a reply answers', async () => {
  const { conversationId, sender, recipient } = await createTestDirectChat();
  const question = await sendTestMessage(sender.id, conversationId, { body: 'Who has a ball?' });

  const reply = await sendTestMessage(recipient.id, conversationId, { replyToId: question.id });

  expect(reply.replyTo).toMatchObject({
    body: 'Who has a ball?',
    author: { displayName: 'Sender' },
  });
});

it('drops a deleted message from the history and from quotes', async () => {
  const { conversationId, sender, recipient } = await createTestDirectChat();
  const question = await sendTestMessage(sender.id, conversationId);
  const reply = await sendTestMessage(recipient.id, conversationId, { replyToId: question.id });

  await deleteMessage(context, sender.id, question.id);

  expect(await listTestMessages(recipient, conversationId)).toMatchObject([
    { id: reply.id, replyTo: null },
  ]);
});

it('rejects a reply to a message of another conversation', async () => {
  const [chat, otherChat] = [await createTestDirectChat(), await createTestDirectChat()];
  const { id: replyToId } = await sendTestMessage(otherChat.sender.id, otherChat.conversationId);

  await expect(
    sendTestMessage(chat.sender.id, chat.conversationId, { replyToId }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

it('rejects the deletion of a message by another member', async () => {
  const { conversationId, sender, recipient } = await createTestDirectChat();
  const message = await sendTestMessage(sender.id, conversationId);

  await expect(deleteMessage(context, recipient.id, message.id)).rejects.toMatchObject({
    code: 'not_author',
  });
});

it('keeps attachments in the order of attachmentIds', async () => {
  const { conversationId, sender } = await createTestDirectChat();
  const attachmentIds = [
    (await createTestUpload(sender.id)).id,
    (await createTestUpload(sender.id)).id,
  ].reverse();

  const message = await sendTestMessage(sender.id, conversationId, { attachmentIds });

  expect(message.attachments.map(attachment => attachment.id)).toEqual(attachmentIds);
});

it('rejects the upload of another user as an attachment', async () => {
  const { conversationId, sender, recipient } = await createTestDirectChat();
  const upload = await createTestUpload(recipient.id);

  await expect(
    sendTestMessage(sender.id, conversationId, { attachmentIds: [upload.id] }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

it('acceptance check 8: adds a ball reaction on the first toggle and removes it on the second', async () => {
  const { conversationId, sender, recipient } = await createTestDirectChat();
  const message = await sendTestMessage(sender.id, conversationId);

  await toggleReaction(context, recipient.id, message.id);
  expect(await listTestMessages(sender, conversationId)).toMatchObject([
    { ballReactions: [recipient.id] },
  ]);

  await toggleReaction(context, recipient.id, message.id);
  expect(await listTestMessages(sender, conversationId)).toMatchObject([{ ballReactions: [] }]);
});

it('returns 404 for the history to a non-member', async () => {
  const { conversationId } = await createTestDirectChat();

  expect(
    (
      await sendRequest(`GET /conversations/${conversationId}/messages`, {
        user: await createTestUser(),
      })
    ).status,
  ).toBe(404);
});

it('rejects a message from a non-member', async () => {
  const { conversationId } = await createTestDirectChat();

  await expect(sendTestMessage((await createTestUser()).id, conversationId)).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('rejects a message in the chat of a cancelled match', async () => {
  const { conversationId, match, sender } = await createTestMatchChat();
  await sendRequest(`DELETE /matches/${match.id}`, { user: { id: match.organizerId } });

  await expect(sendTestMessage(sender.id, conversationId)).rejects.toMatchObject({
    code: 'conversation_read_only',
  });
});
