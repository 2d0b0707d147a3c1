import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestDevice,
  openScreen,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

async function openAttendance() {
  const user = await server.createPaidTestUser({ displayName: 'Maya' });
  const match = await server.createTestMatch({ organizerId: user.id });
  await server.addTestPlayers(match.id, 1);
  const device = createTestDevice();
  device.clock.setTime(match.startUtc);
  await server.setServerTime(match.startUtc);
  await renderApp({ user, device });
  openScreen('MatchDetail', { matchId: match.id });
  await pressButton('Attendance');
  await screen.findByText('0 of 2 marked');
  return { user, match };
}

async function listStoredMarks({ user, match }) {
  await screen.findByRole('button', { name: 'Done', busy: false });
  const { body } = await server.sendRequest(`GET /matches/${match.id}/attendance`, { user });
  return body.items.map(entry => entry.attendance);
}

function pressMark(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

it('marks all present', async () => {
  const setup = await openAttendance();

  await pressButton('Mark all present');

  expect(await listStoredMarks(setup)).toEqual(['present', 'present']);
});

it('keeps the last mark of a player when the rest are marked present', async () => {
  const setup = await openAttendance();

  pressMark('Test Player: Absent');
  pressMark('Test Player: No-show');
  await pressButton('Mark the rest present');

  expect(await listStoredMarks(setup)).toEqual(['present', 'no_show']);
});

it('reverts a mark that the server rejects', async () => {
  const { user } = await openAttendance();
  await server.sendStoreEvent(user.id, 'refund');

  pressMark('Maya: Present');

  await screen.findByText('This is part of Sidefoot Plus.');
  expect(await screen.findByText('0 of 2 marked')).toBeOnTheScreen();
});

it('describes attendance to a free organizer', async () => {
  const match = await server.createTestMatch();
  await renderApp({ user: { id: match.organizerId } });
  openScreen('MatchDetail', { matchId: match.id });

  await pressButton('Attendance');

  expect(await screen.findByText('Know who showed up')).toBeOnTheScreen();
});
