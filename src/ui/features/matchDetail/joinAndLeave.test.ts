import { screen } from '@testing-library/react-native';

import {
  createTestDevice,
  openScreen,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

async function openMatch(match, device = createTestDevice()) {
  await renderApp({ user: await server.createTestUser(), device });
  openScreen('MatchDetail', { matchId: match.id });
}

it('adds the player to the roster after Join', async () => {
  await openMatch(await server.createTestMatch({ capacity: 10 }));

  await pressButton('Join match');

  expect(await screen.findByText('8 of 10 spots left')).toBeOnTheScreen();
  expect(screen.getByText('You')).toBeOnTheScreen();
});

it('shows the waitlist position after joining a full match', async () => {
  const match = await server.createTestMatch({ capacity: 2 });
  await server.addTestPlayers(match.id, 2);
  await openMatch(match);

  await pressButton('Join the waitlist');

  expect(await screen.findByText('You’re #2 on the waitlist')).toBeOnTheScreen();
});

it('frees the spot after the player confirms leaving', async () => {
  await openMatch(await server.createTestMatch({ capacity: 10 }));
  await pressButton('Join match');

  await pressButton('Leave match');
  await pressDialogButton('Leave');

  expect(await screen.findByText('9 of 10 spots left')).toBeOnTheScreen();
});

it('shows the start in the time zone of a viewer who is elsewhere', async () => {
  await openMatch(
    await server.createTestMatch({ startLocal: '2027-01-08T18:30' }),
    createTestDevice({ utcOffsetMinutes: -300 }),
  );

  expect(await screen.findByText('Starts tomorrow at 9:30 PM your time')).toBeOnTheScreen();
});
