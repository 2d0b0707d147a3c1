import { screen } from '@testing-library/react-native';

import {
  createTestDevice,
  fillField,
  openScreen,
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

async function openMatchAfterJoins(joinCount: number) {
  const user = await server.createTestUser();
  await server.consumeTestJoins(user.id, joinCount);
  const match = await server.createTestMatch({ title: 'Friday Futsal' });
  await renderApp({ user });
  openScreen('MatchDetail', { matchId: match.id });
  return { user, match };
}

it('shows the remaining joins before Join is pressed', async () => {
  await openMatchAfterJoins(3);

  expect(await screen.findByText('Uses 1 of your 2 remaining joins this month')).toBeOnTheScreen();
});

it('acceptance check 1: shows 5/5 on Membership after the fifth join', async () => {
  await openMatchAfterJoins(4);

  await pressButton('Join match');
  await pressDialogButton('Use my last join');
  await screen.findByText(/You’re in/);
  openScreen('Membership');

  expect(await screen.findByText('5/5')).toBeOnTheScreen();
});

it('acceptance check 1: shows the upsell for a sixth join and creates no participation', async () => {
  const { user, match } = await openMatchAfterJoins(5);

  await pressButton('Join match');

  expect(await screen.findByText(/Get Plus to join Friday Futsal now/)).toBeOnTheScreen();
  expect(
    (await server.sendRequest(`GET /matches/${match.id}`, { user })).body.viewerState,
  ).toBeNull();
});

it('acceptance check 2: shows the limit message instead of the form after a deleted creation', async () => {
  const user = await server.createTestUser();
  const match = await server.createTestMatch({ organizerId: user.id });
  expect((await server.sendRequest(`DELETE /matches/${match.id}`, { user })).status).toBeLessThan(
    300,
  );
  await renderApp({ user });

  openScreen('CreateMatch', { city: user.city });

  expect(await screen.findByText('You’ve used this month’s free match')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});

it('acceptance check 3: shows the reset as 19:00 today at UTC-5 on the last day of the month', async () => {
  const device = createTestDevice({ utcOffsetMinutes: -300 });
  device.deviceLocale.uses24HourClock = () => true;
  device.clock.setTime('2027-01-31T18:00:00-05:00');
  await server.setServerTime(device.clock.now());
  await renderApp({ user: await server.createTestUser(), device });

  await openTab('Profile');
  await pressButton(/Membership/);

  expect(await screen.findByText('Resets today at 19:00')).toBeOnTheScreen();
});

it('returns to the filled-in form after a purchase from its upsell', async () => {
  const user = await server.createTestUser();
  await server.createTestVenue({ name: 'Fernhollow Field' });
  await renderApp({ user });
  openScreen('CreateMatch', { city: user.city });
  await fillField('Title', 'Typed Before The Upsell');
  await pressButton(/^Venue/);
  await fillField('Search by name or address', 'Fernhollow');
  await pressButton('Fernhollow Field');
  await server.createTestMatch({ organizerId: user.id });

  await pressButton('Create match');
  await pressButton(/^Subscribe/);
  await pressButton('Create match');

  expect(await screen.findByRole('heading', { name: 'Typed Before The Upsell' })).toBeOnTheScreen();
});
