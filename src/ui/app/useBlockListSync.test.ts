import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  openScreen,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
  waitForSocket,
  type TestDevice,
} from '../../../test/app';

setUpAppTests();

const BODY = 'Unwelcome message';

async function readStorage({ keyValueStorage }: TestDevice) {
  const keys = await keyValueStorage.getAllKeys();
  return (await Promise.all(keys.map(key => keyValueStorage.getItem(key)))).join();
}

/** Opens a match chat, and waits until the sender's message is persisted. */
async function openCachedChat() {
  const { conversationId, sender, recipient } = await server.createTestMatchChat();
  await server.sendTestMessage(sender.id, conversationId, { body: BODY });
  const { device, services } = await renderApp({ user: recipient });
  await waitForSocket(services);
  openScreen('Conversation', { conversationId });
  await screen.findByText(BODY);
  await waitFor(async () => expect(await readStorage(device)).toContain(BODY));
  return { device, sender, recipient };
}

async function waitForMessageRemoval(device: TestDevice) {
  await waitFor(async () => expect(await readStorage(device)).not.toContain(BODY));
  await waitFor(() => expect(screen.queryAllByText(BODY).length).toBe(0));
}

it('acceptance check 9: removes a message from the screen and the storage when its author is blocked', async () => {
  const { device } = await openCachedChat();

  fireEvent(screen.getByText(BODY), 'longPress');
  await pressDialogButton('Block Test Player');
  await pressDialogButton('Block');

  await waitForMessageRemoval(device);
});

it('removes the message after a block on another device', async () => {
  const { device, sender, recipient } = await openCachedChat();

  await server.createTestBlock(recipient.id, sender.id);

  await waitForMessageRemoval(device);
});

it('removes the message at the next start after a block made while the app was closed', async () => {
  const { device, sender, recipient } = await openCachedChat();
  screen.unmount();
  await server.createTestBlock(recipient.id, sender.id);

  await renderApp({ device });

  await waitForMessageRemoval(device);
});
