import { screen } from '@testing-library/react-native';

import {
  openScreen,
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

it('acceptance check 6: lists the match chat until the player leaves', async () => {
  const { match, recipient } = await server.createTestMatchChat();
  await renderApp({ user: recipient });
  await openTab('Inbox');
  expect(
    await screen.findByRole('button', { name: /^Test Match, No messages yet/ }),
  ).toBeOnTheScreen();

  openScreen('MatchDetail', { matchId: match.id });
  await pressButton('Leave match');
  await pressDialogButton('Leave');
  openScreen('MainTabs', { screen: 'Inbox' }, { pop: true });

  expect(await screen.findByText('No match chats')).toBeOnTheScreen();
});

it('clears the badge when the message is read on another device', async () => {
  const { conversationId, sender, recipient } = await server.createTestDirectChat();
  await renderApp({ user: recipient });
  const message = await server.sendTestMessage(sender.id, conversationId);
  await screen.findByLabelText('Inbox, 1 unread');

  await server.readTestMessage(recipient.id, message);

  expect(await screen.findByLabelText('Inbox')).toBeOnTheScreen();
});

it('clears the badge when the only unread message is deleted', async () => {
  const { conversationId, sender, recipient } = await server.createTestDirectChat();
  const message = await server.sendTestMessage(sender.id, conversationId);
  await renderApp({ user: recipient });
  await screen.findByLabelText('Inbox, 1 unread');

  await server.sendRequest(`DELETE /messages/${message.id}`, { user: sender });

  expect(await screen.findByLabelText('Inbox')).toBeOnTheScreen();
});

it('opens the match chat from Match detail', async () => {
  const { conversationId, match, sender, recipient } = await server.createTestMatchChat();
  await server.sendTestMessage(sender.id, conversationId, { body: 'Field 2 tonight' });
  await renderApp({ user: recipient });
  openScreen('MatchDetail', { matchId: match.id });

  await pressButton('Open chat');

  expect(await screen.findByText('Field 2 tonight')).toBeOnTheScreen();
});

it('starts a direct conversation from the profile of a player', async () => {
  const [user, player] = await server.createTestUsers(2);
  await renderApp({ user });
  openScreen('PlayerProfile', { userId: player.id });

  await pressButton('Message');

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});

it('previews the message of a deleted account under "Deleted player"', async () => {
  const { conversationId, sender, recipient } = await server.createTestMatchChat();
  await server.sendTestMessage(sender.id, conversationId, { body: 'Goodbye' });
  await server.sendRequest('DELETE /account', { user: sender });
  await renderApp({ user: recipient });

  openScreen('MainTabs', { screen: 'Inbox' });

  expect(await screen.findByText(/Goodbye/)).toHaveTextContent('Deleted player: Goodbye');
});
