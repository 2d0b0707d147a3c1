import { screen, waitFor } from '@testing-library/react-native';

import {
  createDeviceWithFile,
  createTestDevice,
  openScreen,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
  waitForSocket,
} from '../../../../test/app';

setUpAppTests();

async function openAttachSheet(device) {
  const chat = await server.createTestDirectChat();
  await waitForSocket((await renderApp({ user: chat.sender, device })).services);
  openScreen('Conversation', { conversationId: chat.conversationId });
  await pressButton('Attach');
  return chat;
}

it('acceptance check 7: rejects a 12 MB PDF with a size error', async () => {
  await openAttachSheet(createDeviceWithFile('pdf', 'rules.pdf', Buffer.alloc(12 * 1024 * 1024)));

  await pressDialogButton('Choose a PDF');

  expect(
    await screen.findByText('rules.pdf is too large. Files can be up to 10 MB.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('acceptance check 7: sends a 2 MB JPEG with a thumbnail', async () => {
  const { conversationId, recipient } = await openAttachSheet(
    createDeviceWithFile('photo', 'photo.jpg', Buffer.from(await server.createLargeJpeg())),
  );
  await pressDialogButton('Choose from library');

  await pressButton('Send');

  await waitFor(async () =>
    expect(await server.listTestMessages(recipient, conversationId)).toMatchObject([
      { attachments: [{ thumbnailUrl: expect.any(String) }] },
    ]),
  );
  expect(await screen.findByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});

it('removes an upload that is cancelled', async () => {
  jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementationOnce(() => {});
  await openAttachSheet(createDeviceWithFile('pdf', 'rules.pdf', Buffer.alloc(100)));
  await pressDialogButton('Choose a PDF');

  await pressButton('Cancel upload');

  expect(screen.queryByText('rules.pdf')).not.toBeOnTheScreen();
});

it('repeats the Idempotency-Key when an upload is retried', async () => {
  const setHeader = jest.spyOn(XMLHttpRequest.prototype, 'setRequestHeader');
  jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementationOnce(function () {
    this.onerror();
  });
  await openAttachSheet(createDeviceWithFile('pdf', 'rules.pdf', Buffer.from('%PDF-1.4\n')));
  await pressDialogButton('Choose a PDF');

  await pressButton('Retry upload');

  await screen.findByText('Ready');
  const keyHeaders = setHeader.mock.calls.filter(([name]) => name === 'Idempotency-Key');
  expect(keyHeaders).toHaveLength(2);
  expect(keyHeaders[1]).toEqual(keyHeaders[0]);
});

it('disables only the camera when its permission is blocked', async () => {
  const device = createTestDevice();
  device.permissions.statuses.camera = 'blocked';

  await openAttachSheet(device);

  expect(
    await screen.findByRole('button', { name: 'Take a photo', disabled: true }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
});
