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

it('names the area as the cause although a filter is set', async () => {
  await renderApp({ user: await server.createTestUser({ cityId: CITY_IDS.sydney }) });

  await pressButton(/^Tomorrow/);
  await screen.findByText('Filters · 1');

  expect(await screen.findByText('No matches in this area — create one')).toBeOnTheScreen();
});

it('offers a nearby city that has matches', async () => {
  await server.createTestMatch({ title: 'Portland Game' });
  await renderApp({ user: await server.createTestUser({ cityId: CITY_IDS.salem }) });

  await pressButton('Portland');

  expect(await screen.findByText('Portland Game')).toBeOnTheScreen();
});

it('starts the date strip on the calendar day of the city, not of the device', async () => {
  const device = createTestDevice();
  device.clock.setTime('2027-01-07T20:00:00Z');

  await renderApp({ user: await server.createTestUser({ cityId: CITY_IDS.sydney }), device });

  expect(await screen.findByLabelText('Today, Fri, Jan 8')).toBeOnTheScreen();
});
