import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, server, setUpAppTests } from '../../../../test/app';
import { TestMapView } from '../../../../test/app/TestMapView';

setUpAppTests();
beforeAll(async () => {
  const busyVenue = await server.createTestVenue({ name: 'Busy Park', lat: 45.5, lon: -122.6 });
  const lateVenue = await server.createTestVenue({ name: 'Late Park', lat: 45.6, lon: -122.7 });
  await Promise.all(
    Array.from({ length: 20 }, () => server.createTestMatch({ venueId: busyVenue.id })),
  );
  for (const title of ['Late Game A', 'Late Game B']) {
    await server.createTestMatch({ title, venueId: lateVenue.id, startLocal: '2027-02-01T10:00' });
  }
});

async function openMap() {
  await renderApp({ user: await server.createTestUser(), views: { MapView: TestMapView } });
  fireEvent.press(await screen.findByRole('radio', { name: 'Map' }));
}

it('gives the matches of one venue one marker', async () => {
  await openMap();

  expect(await screen.findByLabelText(/^Busy Park/)).toHaveAccessibleName(
    'Busy Park, Fri 6:30 PM +19',
  );
});

it('shows the cards of a marker whose matches lie beyond the first page', async () => {
  await openMap();

  await pressButton(/^Late Park/);

  expect(await screen.findAllByText(/^Late Game/)).toHaveLength(2);
});

it('offers no map in a build without a map view', async () => {
  await renderApp({ user: await server.createTestUser() });
  await screen.findAllByText('Test Match');

  expect(screen.queryByRole('radio', { name: 'Map' })).toBeNull();
});
