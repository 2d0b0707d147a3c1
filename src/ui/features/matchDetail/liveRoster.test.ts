import { screen } from '@testing-library/react-native';

import { openScreen, renderApp, server, setUpAppTests } from '../../../../test/app';

setUpAppTests();

it('shows a player who joins while the match is open on screen', async () => {
  const match = await server.createTestMatch();
  await renderApp({ user: await server.createTestUser() });
  openScreen('MatchDetail', { matchId: match.id });
  await screen.findByText('Roster');

  await server.joinTestMatch(
    (await server.createTestUser({ displayName: 'Late Joiner' })).id,
    match.id,
  );

  expect(await screen.findByText('Late Joiner')).toBeOnTheScreen();
});
