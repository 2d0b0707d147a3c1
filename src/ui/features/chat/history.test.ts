import { queryKeys } from '@data/query/queryKeys';
import { RequestSocket } from '@data/realtime/RequestSocket';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@ui/app/navigation/navigationRef';

import {
  openScreen,
  pressDialogButton,
  server,
  setUpAppTests,
  waitForSocket,
} from '../../../../test/app';
import { openChat, sendText } from '../../../../test/app/chat';

setUpAppTests();

function listLoadedBodies() {
  return screen
    .UNSAFE_getByProps({ testID: 'message-list' })
    .props.data.map(row => row.message.body);
}

function scrollToStart() {
  fireEvent(screen.getByTestId('message-list'), 'startReached');
}

async function reopenChat({ conversationId }) {
  await act(async () => navigationRef.goBack());
  openScreen('Conversation', { conversationId });
}

/** Sends "Message 1" to "Message <messageCount>". */
async function sendMessages({ sender, conversationId }, messageCount: number) {
  const messages = [];
  for (let index = 1; index <= messageCount; index++) {
    messages.push(
      await server.sendTestMessage(sender.id, conversationId, { body: `Message ${index}` }),
    );
  }
  return messages;
}

async function sendMessagesDuringDisconnection(chat, messageCount: number) {
  act(() => chat.device.networkMonitor.setConnected(false));
  const messages = await sendMessages(chat, messageCount);
  act(() => chat.device.networkMonitor.setConnected(true));
  await waitForSocket(chat.services);
  await waitFor(() => expect(listLoadedBodies()).toContain(`Message ${messageCount}`));
  return messages;
}

/** Starts a refetch by deleting `message`. Its response arrives when the returned function is called. */
async function startSuspendedRefetch({ services: { api }, sender }, message) {
  let resumeRefetch;
  const resumption = new Promise(resolve => (resumeRefetch = resolve));
  const sendRequest = api.request.bind(api);
  const requestedPaths = [];
  jest.spyOn(api, 'request').mockImplementation(async (method, path, options) => {
    const response = await sendRequest(method, path, options);
    requestedPaths.push(path);
    await resumption;
    return response;
  });
  await server.sendRequest(`DELETE /messages/${message.id}`, { user: sender });
  await waitFor(() =>
    expect(requestedPaths).toContain(`/conversations/${message.conversationId}/messages`),
  );
  return resumeRefetch;
}

it.each([3, 45])('shows %i messages from a disconnection once and in order', async messageCount => {
  const messages = await sendMessagesDuringDisconnection(await openChat(), messageCount);

  scrollToStart();

  await waitFor(() =>
    expect(listLoadedBodies()).toEqual(['Who has a ball?', ...messages.map(({ body }) => body)]),
  );
});

it('refetches when a sequenceNumber is skipped', async () => {
  const chat = await openChat();
  const { handleFrame } = RequestSocket.prototype;
  const frameSpy = jest.spyOn(RequestSocket.prototype, 'handleFrame');
  frameSpy.mockImplementation(function dropFirstMessage(frame) {
    return frame.type === 'message.new' ? frameSpy.mockRestore() : handleFrame.call(this, frame);
  });

  await sendMessages(chat, 2);

  await waitFor(() =>
    expect(listLoadedBodies()).toEqual(['Who has a ball?', 'Message 1', 'Message 2']),
  );
});

it('completes a running refetch, then loads the requested page', async () => {
  const chat = await openChat();
  const messages = await sendMessagesDuringDisconnection(chat, 45);
  const resumeRefetch = await startSuspendedRefetch(chat, messages.at(-1));

  scrollToStart();
  resumeRefetch();

  await waitFor(() => expect(listLoadedBodies()).toContain('Who has a ball?'));
  await waitFor(() => expect(listLoadedBodies()).not.toContain('Message 45'));
});

it('shows a live message while a refetch is running', async () => {
  const chat = await openChat();
  const [message] = await sendMessages(chat, 1);
  await startSuspendedRefetch(chat, message);

  await server.sendTestMessage(chat.sender.id, chat.conversationId, { body: 'Live' });

  await waitFor(() => expect(listLoadedBodies()).toContain('Live'));
});

it('keeps a live message when a refetch that predates it completes', async () => {
  const chat = await openChat();
  const [message] = await sendMessages(chat, 1);
  const resumeRefetch = await startSuspendedRefetch(chat, message);
  await server.sendTestMessage(chat.sender.id, chat.conversationId, { body: 'Live' });
  await screen.findByText('Live');

  resumeRefetch();

  await waitFor(() => expect(listLoadedBodies()).toEqual(['Who has a ball?', 'Live']));
});

it('keeps the oldest loaded message in a refetch that adds missed messages', async () => {
  const chat = await openChat();
  await sendMessages(chat, 40);
  await waitFor(() => expect(listLoadedBodies()).toHaveLength(41));
  act(() => chat.device.networkMonitor.setConnected(false));
  await server.sendTestMessage(chat.sender.id, chat.conversationId, { body: 'Missed' });

  act(() => chat.device.networkMonitor.setConnected(true));

  await waitFor(() => expect(listLoadedBodies()).toContain('Missed'));
  expect(listLoadedBodies()[0]).toBe('Who has a ball?');
});

it('caches only the newest 40 live messages of a closed conversation', async () => {
  const chat = await openChat();
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  await act(async () => navigationRef.goBack());

  const messages = await sendMessages(chat, 45);

  await waitFor(() =>
    expect(client.getQueryData(queryKeys.messages(chat.conversationId)).pages[0].items).toEqual(
      messages.slice(-40).reverse(),
    ),
  );
});

it.each([50, 105])(
  'keeps the oldest message in a refetch after %i live messages',
  async messageCount => {
    const chat = await openChat();
    const newestMessage = (await sendMessages(chat, messageCount)).at(-1);
    await waitFor(() => expect(listLoadedBodies()).toHaveLength(messageCount + 1));

    await server.sendRequest(`DELETE /messages/${newestMessage.id}`, { user: chat.sender });

    await waitFor(() => expect(listLoadedBodies()).not.toContain(newestMessage.body));
    expect(listLoadedBodies()[0]).toBe('Who has a ball?');
  },
);

it('pages back without a gap after reopening a conversation with 50 live messages', async () => {
  const chat = await openChat();
  await sendMessages(chat, 50);
  await waitFor(() => expect(listLoadedBodies()).toHaveLength(51));
  const expectedBodies = listLoadedBodies();
  await reopenChat(chat);

  scrollToStart();

  await waitFor(() => expect(listLoadedBodies()).toEqual(expectedBodies));
});

it('keeps the quote of a reply whose target is no longer loaded', async () => {
  const chat = await openChat();
  fireEvent(screen.getByText('Who has a ball?'), 'longPress');
  await pressDialogButton('Reply');
  await sendMessagesDuringDisconnection(chat, 45);

  await sendText('I do');

  await waitFor(async () =>
    expect((await server.listTestMessages(chat.sender, chat.conversationId))[0]).toMatchObject({
      body: 'I do',
      replyTo: { body: 'Who has a ball?' },
    }),
  );
});

it('removes the quote from the composer when its message is deleted', async () => {
  const { conversationId, sender } = await openChat();
  const [message] = await server.listTestMessages(sender, conversationId);
  fireEvent(screen.getByText('Who has a ball?'), 'longPress');
  await pressDialogButton('Reply');

  await server.sendRequest(`DELETE /messages/${message.id}`, { user: sender });

  await waitFor(() => expect(screen.queryAllByText('Who has a ball?')).toHaveLength(0));
});

it('reopens a conversation with only its newest page', async () => {
  const chat = await openChat();
  await sendMessagesDuringDisconnection(chat, 45);
  const newestPageBodies = listLoadedBodies();
  scrollToStart();
  await waitFor(() => expect(listLoadedBodies()).toHaveLength(46));

  await reopenChat(chat);

  await waitFor(() => expect(listLoadedBodies()).toEqual(newestPageBodies));
});
