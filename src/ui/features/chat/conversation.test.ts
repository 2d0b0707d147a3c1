import { NetworkError } from '@data/api/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  openScreen,
  pressButton,
  pressDialogButton,
  renderApp,
  restartApp,
  server,
  setUpAppTests,
  waitForSocket,
} from '../../../../test/app';

setUpAppTests();

/** Opens a direct conversation as the recipient of one message. */
async function openChat() {
  const chat = await server.createTestDirectChat();
  await server.sendTestMessage(chat.sender.id, chat.conversationId, { body: 'Who has a ball?' });
  const app = await renderApp({ user: chat.recipient });
  await waitForSocket(app.services);
  openScreen('Conversation', { conversationId: chat.conversationId });
  await screen.findByText('Who has a ball?');
  return { ...chat, ...app };
}

async function sendText(text: string) {
  await fillField('Write a message', text);
  await pressButton('Send');
}

/** Returns the payload of the request that failed. */
async function sendTextWithFailure({ realtime }, text: string) {
  await fillField('Write a message', text);
  const sendRequest = jest.spyOn(realtime, 'sendRequest').mockRejectedValue(new NetworkError());
  await pressButton('Send');
  await screen.findByText('Not sent');
  const [, payload] = sendRequest.mock.calls.find(([type]) => type === 'message.send');
  sendRequest.mockRestore();
  return payload;
}

function listLoadedBodies() {
  return screen
    .UNSAFE_getByProps({ testID: 'message-list' })
    .props.data.map(row => row.message.body);
}

it('acceptance check 8: shows 1 ball after the first tap and 0 after the second', async () => {
  await openChat();

  await pressButton('0 balls');
  await pressButton('1 ball');

  expect(await screen.findByRole('button', { name: '0 balls' })).toBeOnTheScreen();
});

it('sends a reply with a quote', async () => {
  const { conversationId, sender } = await openChat();
  fireEvent(screen.getByText('Who has a ball?'), 'longPress');
  await pressDialogButton('Reply');

  await sendText('I do');

  await waitFor(async () =>
    expect((await server.listTestMessages(sender, conversationId))[0]).toMatchObject({
      body: 'I do',
      replyTo: { body: 'Who has a ball?' },
    }),
  );
});

it('keeps the clientMessageId when Retry follows a failed send', async () => {
  const { conversationId, sender, services } = await openChat();
  const { clientMessageId } = await sendTextWithFailure(services, 'I do');

  await pressButton('Retry');

  await waitFor(async () =>
    expect((await server.listTestMessages(sender, conversationId))[0]).toMatchObject({
      body: 'I do',
      clientMessageId,
    }),
  );
});

it('does not offer Retry for a deleted message whose response was lost', async () => {
  const { conversationId, recipient, services } = await openChat();
  const payload = await sendTextWithFailure(services, 'I do');
  const message = await server.sendTestMessage(recipient.id, conversationId, payload);
  await waitFor(() => expect(screen.queryByText('Not sent')).not.toBeOnTheScreen());

  await server.sendRequest(`DELETE /messages/${message.id}`, { user: recipient });

  await waitFor(() => expect(screen.queryByText('I do')).not.toBeOnTheScreen());
});

it('copies the text of a message', async () => {
  const { device } = await openChat();
  fireEvent(screen.getByText('Who has a ball?'), 'longPress');

  await pressDialogButton('Copy text');

  await waitFor(() => expect(device.clipboard.text).toBe('Who has a ball?'));
});

it.each([3, 45])('shows %i messages from a disconnection once and in order', async messageCount => {
  const { conversationId, sender, device } = await openChat();
  act(() => device.networkMonitor.setConnected(false));
  const bodies = Array.from({ length: messageCount }, (_, index) => `Missed ${index}`);
  for (const body of bodies) {
    await server.sendTestMessage(sender.id, conversationId, { body });
  }

  act(() => device.networkMonitor.setConnected(true));

  await waitFor(() => {
    fireEvent(screen.getByTestId('message-list'), 'startReached');
    expect(listLoadedBodies()).toEqual(['Who has a ball?', ...bodies]);
  });
});

it('disables sending and keeps the messages while offline', async () => {
  const { device } = await openChat();
  await fillField('Write a message', 'I do');

  act(() => device.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Who has a ball?')).toBeOnTheScreen();
});

it('offers no Retry to a player who is removed while the chat is open', async () => {
  const { conversationId, match, recipient } = await server.createTestMatchChat();
  await waitForSocket((await renderApp({ user: recipient })).services);
  openScreen('Conversation', { conversationId });
  await screen.findByText('No messages yet');

  await server.sendRequest(`DELETE /matches/${match.id}/roster/${recipient.id}`, {
    user: { id: match.organizerId },
  });

  await screen.findByText('This chat is no longer available to you.');
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

it('restores unsent text after a restart', async () => {
  const { conversationId, device } = await openChat();
  await fillField('Write a message', 'Half a thought');

  await restartApp(device);
  await screen.findByRole('heading', { name: 'Discover' });
  openScreen('Conversation', { conversationId });

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});
