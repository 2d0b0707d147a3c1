import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, server, setUpAppTests } from '../../../../test/app';

setUpAppTests();

async function openTool(user, title) {
  await renderApp({ user });
  await openTab('Profile');
  await pressButton(title);
}

it.each([
  ['Alerts and saved searches', 'alerts'],
  ['Favorite venues', 'favorites'],
  ['Templates', 'templates'],
  ['Insights', 'insights'],
])('leads a free user from %s to Plus', async (title, noun) => {
  await openTool(await server.createTestUser(), title);

  await pressButton('See Sidefoot Plus');

  expect(await screen.findByText(`Unlock ${noun} with Plus`)).toBeOnTheScreen();
});

it.each([
  ['Alerts and saved searches', 'Portland, Oregon'],
  ['Favorite venues', 'Test Match'],
  ['Templates', 'Create match'],
])('disables the items in %s from expiry until renewal', async (title, name) => {
  const user = await server.createPaidTestUser();
  await server.createTestSavedSearch(user.id);
  await server.createTestTemplate(user.id);
  await server.addTestFavorite(user.id, (await server.createTestMatch()).venueId);
  await server.sendStoreEvent(user.id, 'expiry');
  await openTool(user, title);
  await screen.findByText(/Your Plus has ended/);
  expect(screen.queryByRole('button', { name, disabled: false })).not.toBeOnTheScreen();

  await pressButton('Renew Sidefoot Plus');
  await pressButton(/^Subscribe/);

  expect(await screen.findByRole('button', { name, disabled: false })).toBeOnTheScreen();
});
