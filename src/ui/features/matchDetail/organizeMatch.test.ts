import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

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

async function createMatchWithPlayer(fields = {}) {
  const match = await server.createTestMatch(fields);
  const player = await server.createTestUser({ displayName: 'Noor' });
  await server.joinTestMatch(player.id, match.id);
  return match;
}

async function openOwnMatch(fields = {}) {
  const match = await createMatchWithPlayer(fields);
  await renderApp({ user: { id: match.organizerId } });
  openScreen('MatchDetail', { matchId: match.id });
}

it('marks pending requests in My matches', async () => {
  const match = await createMatchWithPlayer({ autoConfirm: false });
  await renderApp({ user: { id: match.organizerId } });

  await openTab('My matches');

  expect(await screen.findByText('1 request')).toBeOnTheScreen();
});

it('confirms a request', async () => {
  await openOwnMatch({ autoConfirm: false, capacity: 10 });

  await pressButton('Confirm Noor');

  expect(await screen.findByText('2 of 10')).toBeOnTheScreen();
});

it('offers to reinstate a player after a confirmed removal', async () => {
  await openOwnMatch();

  await pressButton('Actions for Noor');
  await pressDialogButton('Remove from match');
  await pressDialogButton('Remove');

  expect(await screen.findByLabelText('Reinstate Noor')).toBeOnTheScreen();
});

it('shows the previous organizer as a player after a handover', async () => {
  await openOwnMatch();

  await pressButton('More actions');
  await pressDialogButton('Hand over match');
  await pressDialogButton('Noor');
  await pressDialogButton('Hand over');

  expect(await screen.findByText('Leave match')).toBeOnTheScreen();
});

it('cancels the match after naming the consequence', async () => {
  await openOwnMatch();

  await pressButton('More actions');
  await pressDialogButton('Delete match');
  await screen.findByText(/is cancelled and 1 player is notified/);
  await pressDialogButton('Delete');

  expect(await screen.findByText('Match cancelled. 1 player was notified.')).toBeOnTheScreen();
});

it('shares a link to the public page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openOwnMatch({ title: 'Shared Match' });

  await pressButton('Invite players');

  const url = share.mock.calls[0][0].message.split('\n').at(-1);
  expect(await (await fetch(url)).text()).toContain('Shared Match');
});

it('opens the calendar file', async () => {
  const openUrl = jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openOwnMatch({ title: 'Saved Match' });

  await pressButton('More actions');
  await pressDialogButton('Add to calendar');

  await waitFor(() => expect(openUrl).toHaveBeenCalled());
  expect(await (await fetch(openUrl.mock.calls[0][0])).text()).toContain('SUMMARY:Saved Match');
});

it('offers neither a link nor a calendar file for a hidden match', async () => {
  const { id: matchId, organizerId } = await server.createTestMatch();
  const reporter = await server.createTestUser();
  await server.createTestReport(reporter.id, { targetType: 'match', targetId: matchId });
  await server.resolveTestReports(matchId, 'hide');
  await renderApp({ user: { id: organizerId } });
  openScreen('MatchDetail', { matchId });

  expect(await screen.findByRole('button', { name: 'Invite players' })).toBeDisabled();
  await pressButton('More actions');
  expect(await screen.findByRole('button', { name: 'Add to calendar' })).toBeDisabled();
});
