import { NetworkError } from '@data/api/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@ui/app/navigation/navigationRef';

import {
  fillField,
  openScreen,
  openTab,
  pressButton,
  pressDialogButton,
  restartApp,
  server,
  setUpAppTests,
  waitForSocket,
} from '../../../../test/app';
import { openChat, sendText } from '../../../../test/app/chat';

setUpAppTests();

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

async function restartInChat({ conversationId, device }) {
  const { services } = await restartApp(device);
  await screen.findByRole('heading', { name: 'Discover' });
  await waitForSocket(services);
  openScreen('Conversation', { conversationId });
  await screen.findByText('Who has a ball?');
}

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

it('removes the quote of a failed reply when the quoted message is deleted', async () => {
  const { conversationId, sender, services } = await openChat();
  const [message] = await server.listTestMessages(sender, conversationId);
  fireEvent(screen.getByText('Who has a ball?'), 'longPress');
  await pressDialogButton('Reply');
  await sendTextWithFailure(services, 'I do');
  expect(screen.getAllByText('Who has a ball?')).toHaveLength(2);

  await server.sendRequest(`DELETE /messages/${message.id}`, { user: sender });

  await waitFor(() => expect(screen.queryAllByText('Who has a ball?')).toHaveLength(0));
});

it('copies the text of a failed message', async () => {
  const { device, services } = await openChat();
  await sendTextWithFailure(services, 'I do');

  await pressButton('Copy');

  expect(device.clipboard.text).toBe('I do');
});

it('discards a failed message only after a confirmation', async () => {
  const { services } = await openChat();
  await sendTextWithFailure(services, 'I do');
  await pressButton('Discard');
  await screen.findByText('Discard this message?');
  expect(screen.getByText('I do', { includeHiddenElements: true })).toBeOnTheScreen();

  await pressDialogButton('Discard');

  await waitFor(() =>
    expect(screen.queryByText('I do', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
});

it('reports a send that fails after the user has left the conversation', async () => {
  const { services } = await openChat();
  let rejectRequest;
  const pendingRequest = new Promise((_resolve, reject) => (rejectRequest = reject));
  jest.spyOn(services.realtime, 'sendRequest').mockReturnValue(pendingRequest);
  await sendText('I do');
  await screen.findByText('Sending…');
  await act(async () => navigationRef.goBack());

  rejectRequest(new NetworkError());

  expect(await screen.findByText(/^Your message wasn’t sent/)).toBeOnTheScreen();
});

it('shows a failed message in the inbox', async () => {
  const { services } = await openChat();
  await sendTextWithFailure(services, 'I do');
  await act(async () => navigationRef.goBack());

  await openTab('Inbox');
  fireEvent.press(await screen.findByRole('tab', { name: /^Direct/ }));

  expect(await screen.findByText('Not sent: I do')).toBeOnTheScreen();
});

describe('after a restart', () => {
  it('shows an interrupted message as not sent, and does not resend it', async () => {
    const chat = await openChat();
    jest.spyOn(chat.services.realtime, 'sendRequest').mockReturnValue(new Promise(() => {}));
    await sendText('I do');
    await screen.findByText('Sending…');

    await restartInChat(chat);

    await screen.findByText('Not sent');
    expect(await server.listTestMessages(chat.sender, chat.conversationId)).toHaveLength(1);
  });

  it('retries with the same clientMessageId', async () => {
    const chat = await openChat();
    const { clientMessageId } = await sendTextWithFailure(chat.services, 'I do');
    await restartInChat(chat);

    await pressButton('Retry');

    await waitFor(async () =>
      expect((await server.listTestMessages(chat.sender, chat.conversationId))[0]).toMatchObject({
        body: 'I do',
        clientMessageId,
      }),
    );
  });

  it('shows a message once when the server has stored it', async () => {
    const chat = await openChat();
    const payload = await sendTextWithFailure(chat.services, 'I do');
    act(() => chat.device.networkMonitor.setConnected(false));
    await server.sendTestMessage(chat.recipient.id, chat.conversationId, payload);
    await server.sendTestMessage(chat.sender.id, chat.conversationId, { body: 'Thanks' });
    act(() => chat.device.networkMonitor.setConnected(true));

    await restartInChat(chat);

    await screen.findByText('Thanks');
    expect(screen.getAllByText('I do')).toHaveLength(1);
  });
});
