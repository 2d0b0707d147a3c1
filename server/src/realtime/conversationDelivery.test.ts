import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createTestDirectChat,
  createTestMatchChat,
  sendRequest,
  sendTestMessage,
  setUpTestServer,
} from '../../../test/server';
import { connectUser } from '../../../test/server/TestSocket';

setUpTestServer();

it('delivers the messages of one socket in the order of their frames', async () => {
  const { conversationId, sender, recipient } = await createTestDirectChat();
  const [senderClient, recipientClient] = [await connectUser(sender), await connectUser(recipient)];
  const bodies = Array.from({ length: 20 }, (_, index) => `Message ${index}`);

  await Promise.all(
    bodies.map(body =>
      senderClient.sendRequest('message.send', {
        conversationId,
        clientMessageId: randomUUID(),
        body,
      }),
    ),
  );

  await recipientClient.waitForFrame(frame => frame.payload.sequenceNumber === 20);
  expect(recipientClient.listPayloads('message.new').map(message => message.body)).toEqual(bodies);
});

it('sends nothing more to the open socket of a removed player', async () => {
  const { conversationId, match, sender, recipient } = await createTestMatchChat();
  const [senderClient, removedClient] = [await connectUser(sender), await connectUser(recipient)];
  await sendRequest(`DELETE /matches/${match.id}/roster/${recipient.id}`, {
    user: { id: match.organizerId },
  });

  await sendTestMessage(sender.id, conversationId);

  await senderClient.waitForPayload('message.new');
  await removedClient.sendRequest('session.ping');
  expect(removedClient.listPayloads('message.new')).toEqual([]);
});

it('sends message.hidden when the author deletes a message', async () => {
  const { conversationId, sender, recipient } = await createTestDirectChat();
  const message = await sendTestMessage(sender.id, conversationId);
  const client = await connectUser(recipient);

  await sendRequest(`DELETE /messages/${message.id}`, { user: sender });

  expect(await client.waitForPayload('message.hidden')).toEqual({
    conversationId,
    messageId: message.id,
    hidden: true,
  });
});

it.each([' \n ', 'x'.repeat(2001), 'a\0b'])(
  'answers an invalid body with a field error (case %#)',
  async body => {
    const { conversationId, sender } = await createTestDirectChat();
    const client = await connectUser(sender);

    const response = await client.sendRequest('message.send', {
      conversationId,
      clientMessageId: randomUUID(),
      body,
    });

    expect(Object.keys(response.payload.error.fieldErrors)).toEqual(['body']);
  },
);
