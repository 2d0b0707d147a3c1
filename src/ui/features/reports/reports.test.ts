import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  openScreen,
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
  waitForSocket,
} from '../../../../test/app';

setUpAppTests();

async function sendReport() {
  fireEvent.press(await screen.findByRole('radio', { name: /Harassment/ }));
  await pressButton('Send report');
  await screen.findByText('Thanks. Our team will review your report.');
}

async function openPlayerReport() {
  const user = await server.createTestUser();
  const other = await server.createTestUser({ displayName: 'Other' });
  await renderApp({ user });
  openScreen('PlayerProfile', { userId: other.id });
  await pressButton('Report player');
  return other;
}

it('asks for a reason before it sends a report', async () => {
  await openPlayerReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('blocks the reported player when the switch is on', async () => {
  await openPlayerReport();
  fireEvent(await screen.findByLabelText('Also block Other'), 'valueChange', true);

  await sendReport();

  expect(await screen.findByText('You blocked this player.')).toBeOnTheScreen();
});

it('closes a direct conversation after a report that blocks the other member', async () => {
  const { conversationId, sender, recipient } = await server.createTestDirectChat();
  await server.sendTestMessage(sender.id, conversationId, { body: 'Insult' });
  await renderApp({ user: recipient });
  openScreen('Conversation', { conversationId });
  fireEvent(await screen.findByText('Insult'), 'longPress');
  await pressDialogButton('Report message');
  fireEvent(await screen.findByLabelText('Also block Sender'), 'valueChange', true);

  await sendReport();

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});

it('reports a post with its reason and note', async () => {
  const { groupId, owner, member } = await server.createTestGroup();
  const post = await server.createTestPost(owner.id, groupId);
  await renderApp({ user: member });
  openScreen('Group', { groupId });
  await pressButton('Post options');
  await pressDialogButton('Report post');
  await fillField('Details (optional)', 'Third time this week');

  await sendReport();

  expect((await server.getTestReportedItem(post.id)).reports).toMatchObject([
    { reason: 'harassment', note: 'Third time this week' },
  ]);
});

it('reports a match from its menu', async () => {
  const match = await server.createTestMatch();
  await renderApp({ user: await server.createTestUser() });
  openScreen('MatchDetail', { matchId: match.id });
  await pressButton('More actions');
  await pressDialogButton('Report match');

  await sendReport();

  expect(await server.getTestReportedItem(match.id)).toMatchObject({ targetType: 'match' });
});

it('removes an open match from the screen at its third report', async () => {
  const match = await server.createTestMatch();
  const { services } = await renderApp({ user: await server.createTestUser() });
  openScreen('MatchDetail', { matchId: match.id });
  await screen.findByRole('button', { name: 'More actions' });
  await waitForSocket(services);

  for (const reporter of await server.createTestUsers(3)) {
    await server.createTestReport(reporter.id, { targetType: 'match', targetId: match.id });
  }

  expect(await screen.findByText('This match is no longer available.')).toBeOnTheScreen();
});

it('offers the Reports screen to staff only', async () => {
  await renderApp({ user: await server.createTestUser() });

  await openTab('Profile');

  await screen.findByText('Settings');
  expect(screen.queryByText('Reports')).toBeNull();
});

async function openQueue() {
  await renderApp({ user: await server.createTestModerator() });
  await openTab('Profile');
  await pressButton(/^Reports/);
}

it('moves an item to Resolved when a moderator hides it', async () => {
  const { groupId, owner, member } = await server.createTestGroup();
  const post = await server.createTestPost(owner.id, groupId, { body: 'Buy followers' });
  await server.createTestReport(member.id, { targetType: 'post', targetId: post.id });
  await openQueue();
  await pressButton(/Buy followers/);

  await pressButton('Hide');
  await pressDialogButton('Hide');

  fireEvent.press(await screen.findByRole('tab', { name: 'Resolved' }));
  expect(await screen.findByText('Actioned')).toBeOnTheScreen();
});

it('lifts a suspension from the Suspended tab', async () => {
  await server.suspendTestUser((await server.createTestUser({ displayName: 'Offender' })).id);
  await openQueue();
  fireEvent.press(await screen.findByRole('tab', { name: 'Suspended' }));

  await pressButton('Lift the suspension of Offender');
  await pressDialogButton('Lift suspension');

  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();
});
