import { screen } from '@testing-library/react-native';

import {
  fillField,
  openScreen,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

let match;
beforeEach(async () => {
  match = await server.createTestMatch({ capacity: 3 });
  await server.addTestPlayers(match.id, 2);
  await renderApp({ user: { id: match.organizerId } });
  openScreen('MatchDetail', { matchId: match.id });
  await pressButton('Edit match');
});

it('saves the title without undoing an edit from another device', async () => {
  await fillField('Title', 'Renamed');
  await server.sendRequest(`PATCH /matches/${match.id}`, {
    user: { id: match.organizerId },
    body: { notes: 'Written elsewhere' },
  });

  await pressButton('Save changes');

  expect(await screen.findByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
  expect(screen.getByText('Written elsewhere')).toBeOnTheScreen();
});

it.each([
  ['Title', 'Use at least 3 characters.', 'ab'],
  ['Notes (optional)', 'Use at most 1000 characters.', 'x'.repeat(1001)],
  ['Fee note (optional)', 'Use at most 100 characters.', 'x'.repeat(101)],
])('keeps an invalid %s and shows "%s"', async (label, expectedError, text) => {
  await fillField(label, text);

  await pressButton('Save changes');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it('keeps the input when the server rejects the capacity', async () => {
  await fillField('Title', 'Renamed');
  await pressButton(/^Decrease Players/);

  await pressButton('Save changes');

  expect(await screen.findByText(/3 players are already confirmed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
});
