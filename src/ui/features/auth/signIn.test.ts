import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
  restartApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

async function requestCode(email: string) {
  await pressButton('Continue with email');
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return server.findSignInCode(email);
}

it('shows the error for an invalid address and keeps the input', async () => {
  await renderApp();
  await pressButton('Continue with email');
  await fillField('Email', 'jordan@');

  await pressButton('Send code');

  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('jordan@');
});

it('announces a field error to screen readers', async () => {
  await renderApp();
  await pressButton('Continue with email');

  await pressButton('Send code');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter your email address.',
    ),
  );
});

it('signs in as soon as a pasted code with a space is complete', async () => {
  await renderApp();
  const code = await requestCode((await server.createTestUser()).email);

  await fillField('Code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});

it('tells a suspended user why they cannot sign in', async () => {
  const user = await server.createTestUser();
  await server.suspendTestUser(user.id);
  await renderApp();

  await fillField('Code', await requestCode(user.email));

  expect(
    await screen.findByText(/suspended for breaking the community standards/),
  ).toBeOnTheScreen();
});

it('shows an error for a wrong code', async () => {
  await renderApp();
  const code = await requestCode(await server.generateEmail());

  await fillField('Code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
});

it('acceptance check 10: rejects the sign-up of a user of 17', async () => {
  await renderApp();
  const email = await server.generateEmail();
  await fillField('Code', await requestCode(email));
  await pressButton(/^Date of birth/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2009, 5, 1));

  await pressButton('Create account');

  expect(await screen.findByText(/No account was created/)).toBeOnTheScreen();
  expect(await server.findStoredUser(email)).toBeUndefined();
});

it('opens the birth date picker 17 years before the current year', async () => {
  const { device } = await renderApp();
  await fillField('Code', await requestCode(await server.generateEmail()));

  await pressButton(/^Date of birth/);

  const { initialValue } = screen.getByTestId('date-time-picker').props;
  expect(initialValue.getFullYear()).toBe(device.clock.now().getFullYear() - 17);
});

it('keeps the session after a restart', async () => {
  const { device } = await renderApp({ user: await server.createTestUser() });

  await restartApp(device);

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});

it('erases the tokens and the persisted cache on sign-out', async () => {
  const { device } = await renderApp({ user: await server.createTestUser() });
  await waitFor(async () =>
    expect(await device.keyValueStorage.getAllKeys()).toContainEqual(
      expect.stringContaining('queryCache'),
    ),
  );

  await openTab('Profile');
  await pressButton(/^Settings/);
  await pressButton(/Sign out/);
  await pressDialogButton('Sign out');

  await screen.findByText('Continue with email');
  expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
});
