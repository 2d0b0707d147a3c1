import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  openScreen,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();
beforeAll(() => server.createTestVenue({ name: 'Fernhollow Field' }));
beforeEach(async () => {
  const user = await server.createTestUser();
  await renderApp({ user });
  openScreen('CreateMatch', { city: user.city });
});

async function chooseVenue() {
  await pressButton(/^Venue/);
  await pressButton('Fernhollow Field');
}

it('uses the suggested title when none is typed', async () => {
  await chooseVenue();

  await pressButton('Create match');

  expect(await screen.findByRole('heading', { name: 'Friday Evening 5v5' })).toBeOnTheScreen();
});

it('requires a venue', async () => {
  await pressButton('Create match');

  expect(await screen.findByText('Choose a venue.')).toBeOnTheScreen();
});

it('keeps the input when the server rejects a start in the past', async () => {
  await fillField('Title', 'Too Late');
  await chooseVenue();
  await pressButton(/^Date/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 0, 6));

  await pressButton('Create match');

  expect(await screen.findByText(/already passed at the venue/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Too Late');
});
