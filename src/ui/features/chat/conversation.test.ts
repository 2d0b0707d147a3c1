import { NetworkError } from '@data/api/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@ui/app/navigation/navigationRef';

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
import { openChat, sendText } from '../../../../test/app/chat';

setUpAppTests();

it('acceptance check 8: shows 1 ball after the first tap and 0 after the second', async () => {
  await openChat();

  await pressButton('0 balls');
  await pressButton('1 ball');

  expect(await screen.findByRole('button', { name: '0 balls' })).toBeOnTheScreen();
});

it('counts the user’s ball before the server responds', async () => {
  const { services } = await openChat();
  jest.spyOn(services.realtime, 'sendRequest').mockReturnValue(new Promise(() => {}));

  await pressButton('0 balls');

  expect(await screen.findByRole('button', { name: '1 ball' })).toBeSelected();
});

it('removes the user’s ball when reaction.toggle fails', async () => {
  const { services } = await openChat();
  let rejectRequest;
  jest
    .spyOn(services.realtime, 'sendRequest')
    .mockReturnValue(new Promise((_resolve, reject) => (rejectRequest = reject)));
  await pressButton('0 balls');
  await screen.findByRole('button', { name: '1 ball' });

  rejectRequest(new NetworkError());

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

it('copies the text of a message', async () => {
  const { device } = await openChat();
  fireEvent(screen.getByText('Who has a ball?'), 'longPress');

  await pressDialogButton('Copy text');

  await waitFor(() => expect(device.clipboard.text).toBe('Who has a ball?'));
});

it('deletes the user’s message from its sheet', async () => {
  const { conversationId, recipient } = await openChat();
  await server.sendTestMessage(recipient.id, conversationId, { body: 'I do' });
  fireEvent(await screen.findByText('I do'), 'longPress');
  await pressDialogButton('Delete');
  await screen.findByText('Delete this message?');

  await pressDialogButton('Delete');

  await waitFor(() => expect(screen.queryByText('I do')).not.toBeOnTheScreen());
});

it('mutes the conversation from its menu', async () => {
  const { conversationId, recipient } = await openChat();
  await pressButton('Chat options');

  await pressDialogButton('Mute notifications');

  await waitFor(async () =>
    expect(
      await server.sendRequest(`GET /conversations/${conversationId}`, { user: recipient }),
    ).toMatchObject({ body: { isMuted: true } }),
  );
});

it('replaces the composer with a notice when the match is cancelled', async () => {
  const { conversationId, match, recipient } = await server.createTestMatchChat();
  await waitForSocket((await renderApp({ user: recipient })).services);
  openScreen('Conversation', { conversationId });
  await screen.findByLabelText('Write a message');

  await server.sendRequest(`DELETE /matches/${match.id}`, { user: { id: match.organizerId } });

  await screen.findByText('This match was cancelled, so its chat is read-only.');
  expect(screen.queryByLabelText('Write a message')).not.toBeOnTheScreen();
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

it('clears a draft that was sent from a second screen of the same conversation', async () => {
  const { conversationId, device } = await openChat();
  await fillField('Write a message', 'Running late');
  openScreen('Notifications');
  act(() => device.push.openNotification(`/conversations/${conversationId}`));
  await pressButton('Send');

  act(() => navigationRef.goBack());
  act(() => navigationRef.goBack());

  await waitFor(() => expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(''));
});
