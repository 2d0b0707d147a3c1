import { screen } from '@testing-library/react-native';

import {
  createDeviceWithFile,
  openScreen,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
  suspendPick,
} from '../../../../test/app';

setUpAppTests();

async function pickProfilePhoto(content: Buffer) {
  const user = await server.createTestUser();
  await renderApp({ user, device: createDeviceWithFile('photo', 'me.jpg', content) });
  openScreen('EditProfile');
  await pressButton('Add a photo');
  await pressDialogButton('Choose from library');
  return user;
}

async function fetchPhotoUrl(user) {
  return (await server.sendRequest('GET /me', { user })).body.photoUrl;
}

it('saves a photo as soon as it is picked', async () => {
  const user = await pickProfilePhoto(Buffer.from(await server.createLargeJpeg()));

  await screen.findByText('Change photo');

  expect(await fetchPhotoUrl(user)).toMatch(/^\/media\//);
});

it('shows that a picked photo is being prepared', async () => {
  const { device } = await renderApp({ user: await server.createTestUser() });
  suspendPick(device);
  openScreen('EditProfile');
  await pressButton('Add a photo');

  await pressDialogButton('Choose from library');

  expect(screen.getByRole('button', { name: 'Preparing…' })).toBeBusy();
});

it('removes the photo', async () => {
  const user = await pickProfilePhoto(Buffer.from(await server.createLargeJpeg()));
  await pressButton('Change photo');

  await pressDialogButton('Remove photo');

  await screen.findByText('Add a photo');
  expect(await fetchPhotoUrl(user)).toBeNull();
});

it('explains why a truncated photo is rejected', async () => {
  await pickProfilePhoto(Buffer.from(await server.createLargeJpeg()).subarray(0, 1000));

  expect(await screen.findByText(/This photo is damaged/)).toBeOnTheScreen();
});
