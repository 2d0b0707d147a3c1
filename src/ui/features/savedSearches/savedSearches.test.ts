import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  openScreen,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

async function listStoredSearches(user) {
  return (await server.sendRequest('GET /saved-searches', { user })).body.items;
}

async function openSavedSearch(fields = {}) {
  const user = await server.createPaidTestUser();
  await server.createTestSavedSearch(user.id, fields);
  await renderApp({ user });
  openScreen('SavedSearches');
  return user;
}

it('saves the search of Discover with the chosen weekdays', async () => {
  const user = await server.createPaidTestUser();
  await renderApp({ user });
  openScreen('MainTabs', {
    screen: 'Discover',
    params: { search: { city: user.city, levels: [2] } },
  });
  await screen.findByRole('button', { name: 'Casual' });

  await pressButton('Save search');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Sunday' }));
  await pressButton('Save search');

  await screen.findByText(/Search saved/);
  expect(await listStoredSearches(user)).toMatchObject([
    { levels: [2], weekdays: [7], alertOn: true },
  ]);
});

it('runs a saved search with its weekdays', async () => {
  await server.createTestMatch({ title: 'Friday Game', startLocal: '2027-01-08T18:30' });
  await server.createTestMatch({ title: 'Saturday Game', startLocal: '2027-01-09T18:30' });
  await openSavedSearch({ weekdays: [6] });

  await pressButton(/Within .* · Sat/);

  await screen.findByRole('button', { name: 'Sat' });
  expect(await screen.findByText('Saturday Game')).toBeOnTheScreen();
  expect(screen.queryByText('Friday Game')).not.toBeOnTheScreen();
});

it('turns an alert off', async () => {
  const user = await openSavedSearch({ alertOn: true });

  fireEvent(await screen.findByLabelText('Alert on'), 'valueChange', false);

  await waitFor(async () =>
    expect(await listStoredSearches(user)).toMatchObject([{ alertOn: false }]),
  );
});

it('deletes a saved search after confirmation', async () => {
  const user = await openSavedSearch();

  await pressButton('Delete Portland, Oregon');
  await pressDialogButton('Delete');

  await screen.findByText('Hear about new matches first');
  expect(await listStoredSearches(user)).toHaveLength(0);
});
