import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  CITY_IDS,
  openScreen,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();
beforeAll(async () => {
  const suburbVenue = await server.createTestVenue({ cityId: CITY_IDS.beaverton });
  const fullMatch = await server.createTestMatch({
    title: 'Full Game',
    startLocal: '2027-01-08T18:00',
    capacity: 2,
  });
  await server.addTestPlayers(fullMatch.id, 1);
  await server.createTestMatch({
    title: 'Advanced Game',
    startLocal: '2027-01-09T10:00',
    skillLevel: 5,
  });
  await server.createTestMatch({
    title: 'Suburb Game',
    startLocal: '2027-01-11T10:00',
    venueId: suburbVenue.id,
  });
});
beforeEach(async () => {
  await renderApp({ user: await server.createTestUser() });
  await screen.findByText('Full Game');
});

function expectTitles(expectedTitles: string[]) {
  return waitFor(() =>
    expect(screen.getAllByText(/ Game$/).map(title => title.props.children)).toEqual(
      expectedTitles,
    ),
  );
}

it('lists one day of the date strip', async () => {
  await pressButton('Sat, Jan 9');

  await expectTitles(['Advanced Game']);
});

it('lists the matches from a first day', async () => {
  await pressButton('Filters');
  await pressButton(/^From/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 0, 10));
  await pressButton('Show matches');

  await expectTitles(['Suburb Game']);
});

it('lists one level', async () => {
  await pressButton('Level');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Advanced' }));
  await pressButton('Done');

  await expectTitles(['Advanced Game']);
});

it('hides full matches', async () => {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Has spots' }));

  await expectTitles(['Advanced Game', 'Suburb Game']);
});

it('hides matches outside the radius', async () => {
  await pressButton('Filters');
  fireEvent.press(await screen.findByRole('radio', { name: '5 mi' }));
  await pressButton('Show matches');

  await expectTitles(['Full Game', 'Advanced Game']);
});

it('offers to clear the filters when they cause an empty result', async () => {
  await pressButton('Tue, Jan 12');
  await pressButton('Clear filters');

  await expectTitles(['Full Game', 'Advanced Game', 'Suburb Game']);
});

it('takes the city, radius and levels from the route params', async () => {
  const { city } = await server.createTestUser({ cityId: CITY_IDS.beaverton });

  openScreen('MainTabs', {
    screen: 'Discover',
    params: { search: { city, radiusKm: 5, levels: [3] } },
  });

  await expectTitles(['Suburb Game']);
});
