import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  openScreen,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';
import { TestMapView } from '../../../../test/app/TestMapView';

const PIN = { lat: 45.55, lon: -122.6 };

setUpAppTests();
beforeEach(async () => {
  const user = await server.createTestUser();
  await renderApp({ user, views: { MapView: TestMapView } });
  openScreen('CreateMatch', { city: user.city });
  await pressButton(/^Venue/);
  await pressButton('Add a new venue');
});

async function fillVenueWithPin(name: string) {
  await fillField('Venue name', name);
  await fillField('Address', '1 Pin Street');
  await pressButton('Place pin');
  fireEvent(await screen.findByTestId('map'), 'press', PIN);
  await pressButton('Use this spot');
}

async function chooseNewYork() {
  await pressButton(/^City:/);
  await fillField('Search cities', 'new york');
  await pressButton(/New York, United States/);
}

it('saves the placed pin', async () => {
  await fillVenueWithPin('Pinned Park');

  await pressButton('Use this venue');
  await screen.findByLabelText(/^Venue: Pinned Park/);

  expect(
    await server.createTestVenue({ name: 'Pinned Park', address: '1 Pin Street' }),
  ).toMatchObject({ ...PIN, hasPin: true });
});

it('says that an existing venue keeps its own pin', async () => {
  await server.createTestVenue({
    name: 'Known Park',
    address: '1 Pin Street',
    lat: 45.5,
    lon: -122.7,
  });
  await fillVenueWithPin('Known Park');

  await pressButton('Use this venue');

  expect(await screen.findByText(/keeps its pin/)).toBeOnTheScreen();
});

it('rejects a pin that a change of city left too far away', async () => {
  await fillVenueWithPin('Moved Park');
  await chooseNewYork();

  await pressButton('Use this venue');

  expect(await screen.findByText(/too far from New York City/)).toBeOnTheScreen();
});

it('names the time zone of the chosen city', async () => {
  await chooseNewYork();

  expect(await screen.findByText('Matches here start in Eastern Time.')).toBeOnTheScreen();
});
