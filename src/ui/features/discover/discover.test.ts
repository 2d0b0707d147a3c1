import { screen } from '@testing-library/react-native';

import {
  CITY_IDS,
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

it('acceptance check 4: lists the matches of a typed city with location denied and no prompt', async () => {
  const venue = await server.createTestVenue({ cityId: CITY_IDS.munich });
  await server.createTestMatch({ title: 'Feierabendkick', venueId: venue.id });
  const device = createTestDevice();
  device.permissions.statuses.location = 'denied';
  await renderApp({ user: await server.createTestUser(), device });

  await pressButton(/^City:/);
  await fillField('Search cities', 'munchen');
  await pressButton(/Bavaria/);

  expect(await screen.findByText('Feierabendkick')).toBeOnTheScreen();
  expect(device.permissions.requestedNames).toEqual([]);
});

it('offers to create a match when the city has none', async () => {
  await renderApp({ user: await server.createTestUser({ cityId: CITY_IDS.sydney }) });

  expect(await screen.findByText('No matches in this area — create one')).toBeOnTheScreen();
});
