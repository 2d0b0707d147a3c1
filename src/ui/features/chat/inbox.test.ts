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
