import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

async function renderWelcome(email?: string) {
  const device = { ...createTestDevice(), errorReporter: { reportError: jest.fn() } };
  email ??= await server.generateEmail();
  device.socialSignIn.emailsByProvider = { apple: email, google: email };
  await renderApp({ device });
  return { device, email };
}

async function chooseBirthDate() {
  await pressButton(/^Date of birth/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(1990, 5, 1));
}

it.each(['Apple', 'Google'])('creates an account with %s through the age gate', async name => {
  const { email } = await renderWelcome();
  await pressButton(`Continue with ${name}`);
  await chooseBirthDate();

  await pressButton('Create account');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  expect(await server.findStoredUser(email)).toMatchObject({ birthDate: '1990-06-01' });
});

it('asks for an email code before it joins an existing account', async () => {
  const { email } = await renderWelcome((await server.createTestUser()).email);
  await pressButton('Continue with Google');
  await screen.findByText('You already have an account');
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');

  await fillField('Code', await server.findSignInCode(email));

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});

it('offers a new start when the token expires at the age gate', async () => {
  await renderWelcome();
  await pressButton('Continue with Apple');
  await chooseBirthDate();
  await server.setServerTime('2099-01-01T00:00:00Z');

  await pressButton('Create account');

  expect(await screen.findByText('Your sign-in has expired')).toBeOnTheScreen();
});

it('hides a provider that the device does not support', async () => {
  const device = createTestDevice();
  delete device.socialSignIn.emailsByProvider.apple;

  await renderApp({ device });

  await screen.findByText('Continue with Google');
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

it('reports no error when the user cancels', async () => {
  const { device } = await renderWelcome();
  device.socialSignIn.isCancelled = true;

  await pressButton('Continue with Google');

  await screen.findByRole('button', { name: 'Continue with Google', busy: false });
  expect(device.errorReporter.reportError).not.toHaveBeenCalled();
});

it('suggests email when the provider fails', async () => {
  const { device } = await renderWelcome();
  jest.spyOn(device.socialSignIn, 'requestCredentials').mockRejectedValue(new Error('Failed'));

  await pressButton('Continue with Google');

  expect(await screen.findByText(/or continue with email/)).toBeOnTheScreen();
});
