import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@ui/app/navigation/navigationRef';
import { NativeRemoteImage } from '@ui/native/NativeRemoteImage';
import { Linking } from 'react-native';

import {
  createDeviceWithFile,
  createTestDevice,
  fillField,
  openScreen,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
  suspendPick,
  waitForSocket,
} from '../../../../test/app';

const PDF_CONTENT = Buffer.from('%PDF-1.4\n');

setUpAppTests();

let sendRequest: jest.SpyInstance;

beforeEach(() => {
  sendRequest = jest.spyOn(XMLHttpRequest.prototype, 'send');
});
afterEach(() => sendRequest.mockRestore());

async function openAttachSheet(device, existingChat?) {
  const chat = existingChat ?? (await server.createTestDirectChat());
  const { services } = await renderApp({ user: chat.sender, device });
  await waitForSocket(services);
  openScreen('Conversation', { conversationId: chat.conversationId });
  await pressButton('Attach');
  return { ...chat, services };
}

/** Attaches rules.pdf, whose request is never answered. */
async function startUpload(existingChat?) {
  sendRequest.mockImplementation(() => {});
  const device = createDeviceWithFile('pdf', 'rules.pdf', PDF_CONTENT);
  const chat = await openAttachSheet(device, existingChat);
  await pressDialogButton('Choose a PDF');
  await screen.findByRole('progressbar', { name: 'Uploading' });
  const [request] = sendRequest.mock.contexts;
  jest.spyOn(request, 'abort');
  return { ...chat, device, request };
}

async function failRequest(request, status: number) {
  const error = { code: 'injected_failure', userMessage: 'Injected failure' };
  Object.assign(request, { status, responseText: JSON.stringify({ error }) }).onload();
  await screen.findByText(error.userMessage);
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
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen(),
  );
});

it('shows the progress of an upload', async () => {
  const { request } = await startUpload();

  act(() => request.upload.onprogress({ loaded: 40, total: 100 }));

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({
    now: 40,
  });
});

it('aborts and removes an upload that is cancelled', async () => {
  const { request } = await startUpload();

  await pressButton('Cancel upload');

  expect(request.abort).toHaveBeenCalled();
  expect(screen.queryByText('rules.pdf')).not.toBeOnTheScreen();
});

it.each([429, 500, 503])('offers Retry for an upload that fails with status %i', async status => {
  const { request } = await startUpload();

  await failRequest(request, status);

  expect(screen.getByRole('button', { name: 'Retry upload' })).toBeOnTheScreen();
});

it.each([413, 415])('removes an upload that fails with status %i', async status => {
  const { request } = await startUpload();

  await failRequest(request, status);

  expect(screen.queryByText('rules.pdf')).not.toBeOnTheScreen();
});

it('repeats the Idempotency-Key when an upload is retried', async () => {
  const setHeader = jest.spyOn(XMLHttpRequest.prototype, 'setRequestHeader');
  sendRequest.mockImplementationOnce(function () {
    this.onerror();
  });
  await openAttachSheet(createDeviceWithFile('pdf', 'rules.pdf', PDF_CONTENT));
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

it('reports an unreadable file and attaches the readable one', async () => {
  const device = createDeviceWithFile('pdf', 'rules.pdf', PDF_CONTENT);
  const files = device.mediaPicker.nextFiles;
  jest.spyOn(device.mediaPicker, 'pickFiles').mockResolvedValue({ files, unreadableCount: 1 });
  await openAttachSheet(device);

  await pressDialogButton('Choose from library');

  expect(await screen.findByText(/^A file couldn’t be opened/)).toBeOnTheScreen();
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

describe('while picked files are being prepared', () => {
  /** Returns a function that ends the preparation. */
  async function startPreparing() {
    const device = createDeviceWithFile('pdf', 'rules.pdf', PDF_CONTENT);
    const finishPick = suspendPick(device);
    await openAttachSheet(device);
    await pressDialogButton('Choose a PDF');
    await fillField('Write a message', 'Caption');
    await screen.findByText('Preparing attachments…');
    return finishPick;
  }

  it.each(['Send', 'Attach', 'Camera'])('disables %s', async name => {
    await startPreparing();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('ignores the files after Cancel', async () => {
    const finishPick = await startPreparing();

    await pressButton('Cancel attaching');
    await act(finishPick);

    expect(screen.queryByText('rules.pdf')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('uploads nothing after the user has left', async () => {
    const finishPick = await startPreparing();

    act(() => navigationRef.goBack());
    await pressDialogButton('Discard');
    await act(finishPick);

    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('with an unsent attachment', () => {
  async function openMessageActions({ recipient, conversationId }) {
    await server.sendTestMessage(recipient.id, conversationId, { body: 'Insult' });
    fireEvent(await screen.findByText('Insult'), 'longPress');
  }

  it('keeps it when the user goes back and then chooses to stay', async () => {
    await startUpload();

    act(() => navigationRef.goBack());
    await pressDialogButton('Keep editing');

    expect(screen.getByText('rules.pdf')).toBeOnTheScreen();
  });

  it('aborts its upload when the user goes back and discards it', async () => {
    const { request } = await startUpload();

    act(() => navigationRef.goBack());
    await pressDialogButton('Discard');

    expect(request.abort).toHaveBeenCalled();
  });

  it('keeps it while a notification opens another conversation', async () => {
    const { device, sender, request } = await startUpload();
    const match = await server.createTestMatch();
    await server.joinTestMatch(sender.id, match.id);
    await server.sendTestMessage(match.organizerId, match.chatId, { body: 'Kickoff at 7' });

    act(() => device.push.openNotification(`/conversations/${match.chatId}`));
    await screen.findByText('Kickoff at 7');
    act(() => navigationRef.goBack());

    expect(screen.getByText('rules.pdf')).toBeOnTheScreen();
    expect(request.abort).not.toHaveBeenCalled();
  });

  it('does not move it to a group chat that is opened from its feed', async () => {
    const { sender } = await startUpload();
    const { groupId, owner } = await server.createTestGroup();
    await server.sendRequest(`POST /groups/${groupId}/join`, { user: sender });
    await server.sendTestMessage(owner.id, groupId, { body: 'Welcome' });
    openScreen('Group', { groupId });

    fireEvent.press(await screen.findByRole('tab', { name: /^Chat/ }));

    await screen.findByText('Welcome');
    expect(screen.queryByText('rules.pdf')).not.toBeOnTheScreen();
  });

  it('keeps it on screen when a notification opens the same conversation', async () => {
    const { device, conversationId } = await startUpload();

    act(() => device.push.openNotification(`/conversations/${conversationId}`));

    expect(screen.getByText('rules.pdf')).toBeOnTheScreen();
  });

  it('keeps it after blocking a member of a match chat', async () => {
    await openMessageActions(await startUpload(await server.createTestMatchChat()));
    sendRequest.mockRestore();

    await pressDialogButton(/^Block /);
    await pressDialogButton('Block');

    await screen.findByText('No messages yet');
    expect(screen.getByText('rules.pdf')).toBeOnTheScreen();
  });

  it('leaves without confirmation after blocking the other member', async () => {
    await openMessageActions(await startUpload());

    await pressDialogButton('Block Recipient');
    await pressDialogButton('Block');

    expect(await screen.findByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
  });

  it('leaves without confirmation after a report that blocks the other member', async () => {
    await openMessageActions(await startUpload());
    await pressDialogButton('Report message');
    fireEvent(await screen.findByLabelText('Also block Recipient'), 'valueChange', true);
    fireEvent.press(screen.getByRole('radio', { name: /Harassment/ }));

    await pressButton('Send report');

    expect(await screen.findByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
  });

  it('goes back without confirmation after removal from the match', async () => {
    const { match, sender } = await startUpload(await server.createTestMatchChat());
    await server.sendRequest(`DELETE /matches/${match.id}/roster/${sender.id}`, {
      user: { id: match.organizerId },
    });
    await waitFor(() => expect(screen.queryByText('rules.pdf')).not.toBeOnTheScreen());

    act(() => navigationRef.goBack());

    expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
  });

  it('aborts its upload without confirmation when the session ends', async () => {
    const { services, request } = await startUpload();

    await act(() => services.sessionStore.clearSession());

    await screen.findByText('Continue with email');
    expect(request.abort).toHaveBeenCalled();
  });
});

describe('a received attachment', () => {
  async function openMessageWith(...createUploads) {
    const { conversationId, sender, recipient } = await server.createTestDirectChat();
    const attachments = await Promise.all(
      createUploads.map(createUpload => createUpload(sender.id)),
    );
    await server.sendTestMessage(sender.id, conversationId, {
      attachmentIds: attachments.map(attachment => attachment.id),
    });
    await renderApp({ user: recipient });
    openScreen('Conversation', { conversationId });
    return attachments;
  }

  it('opens a PDF with a URL that needs no access token', async () => {
    await openMessageWith(server.createTestPdfUpload);

    await pressButton('Open upload.pdf');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
    const response = await fetch(Linking.openURL.mock.lastCall[0]);
    expect(await response.text()).toMatch(/^%PDF/);
  });

  it('opens the pressed photo at full size', async () => {
    const [, secondPhoto] = await openMessageWith(server.createTestUpload, server.createTestUpload);

    await pressButton('Open photo 2 of 2');

    const imageUris = screen.UNSAFE_getAllByType(NativeRemoteImage).map(image => image.props.uri);
    expect(imageUris).toContainEqual(expect.stringMatching(`${secondPhoto.url}$`));
  });

  it('moves to the next photo in the viewer', async () => {
    await openMessageWith(server.createTestUpload, server.createTestUpload);
    await pressButton('Open photo 1 of 2');

    await pressButton('Next photo');

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });
});
