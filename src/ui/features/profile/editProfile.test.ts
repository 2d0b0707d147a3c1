import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();
beforeEach(async () => {
  await renderApp({ user: await server.createTestUser() });
  await openTab('Profile');
  await pressButton('Edit profile');
});

it('shows the saved changes on the profile', async () => {
  await fillField('Name', 'Zoë K.');
  fireEvent.press(screen.getByRole('radio', { name: 'Goalkeeper' }));

  await pressButton('Save changes');

  expect(await screen.findByText('Zoë K.')).toBeOnTheScreen();
  expect(screen.getByText('Goalkeeper')).toBeOnTheScreen();
});

it('shows an error for a name of one character', async () => {
  await fillField('Name', ' Z ');

  await pressButton('Save changes');

  expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
});

it('asks before discarding unsaved input', async () => {
  await fillField('Name', 'Unsaved');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
