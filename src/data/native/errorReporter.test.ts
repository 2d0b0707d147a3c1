// Runs the real Sentry SDK. Without its native module, it posts reports to the DSN with fetch.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { addBreadcrumb, close, getClient } from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createTestDevice,
  fillField,
  openScreen,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
  waitForSocket,
} from '../../../test/app';
import { createErrorReporter } from './errorReporter';

const MESSAGE_BODY = 'The gate code is swordfish';

let reports: string[];
let isSentryReachable: boolean;
const sentryServer = createServer(async (request, response) => {
  reports.push(await text(request));
  return isSentryReachable ? response.end() : response.destroy();
});

setUpAppTests();
beforeAll(async () => {
  // React logs the errors that these tests cause.
  jest.spyOn(console, 'error').mockImplementation();
  await once(sentryServer.listen(0, '127.0.0.1'), 'listening');
});
beforeEach(() => {
  reports = [];
  isSentryReachable = true;
});
afterEach(() => close());
afterAll(() => void sentryServer.close());

async function openConversation() {
  const errorReporter = createErrorReporter(
    `http://key@127.0.0.1:${sentryServer.address().port}/1`,
  );
  const chat = await server.createTestDirectChat();
  const app = await renderApp({
    user: chat.recipient,
    device: { ...createTestDevice(), errorReporter },
  });
  await waitForSocket(app.services);
  openScreen('Conversation', { conversationId: chat.conversationId });
  await fillField('Write a message', MESSAGE_BODY);
  await pressButton('Send');
  await screen.findByText(MESSAGE_BODY);
  return { ...chat, ...app };
}

/** Makes rendering throw `error`, and returns the report. */
async function crashConversation({ device, sender, conversationId }, error: Error) {
  const spy = jest.spyOn(device.deviceLocale, 'uses24HourClock').mockImplementation(() => {
    throw error;
  });
  await server.sendTestMessage(sender.id, conversationId, { body: MESSAGE_BODY });
  await screen.findByRole('button', { name: 'Retry' });
  spy.mockRestore();
  await waitFor(() => expect(reports.join()).toContain('"exception"'));
  return reports.join();
}

it('does not start Sentry without a DSN', () => {
  createErrorReporter('').reportError(new Error('Defect'));

  expect(getClient()).toBeUndefined();
});

it('reports a crash in a conversation without a message body, email address, token or coordinate', async () => {
  const chat = await openConversation();
  const { accessToken, refreshToken } = chat.services.sessionStore.getSession();
  const { email } = chat.recipient;
  console.error(MESSAGE_BODY, email, refreshToken);
  // The SDK adds these two on a phone, where fetch runs on XMLHttpRequest.
  addBreadcrumb({
    type: 'http',
    category: 'xhr',
    data: { url: '/cities/nearest?lat=44.9384&lon=-123.0304' },
  });
  addBreadcrumb({ type: 'user', category: 'touch', message: MESSAGE_BODY });

  const report = await crashConversation(
    chat,
    new Error(
      `Cannot render ${JSON.stringify({ body: MESSAGE_BODY })} for ${email} at 44.9384,-123.0304 with ${accessToken}`,
    ),
  );

  expect(report).toContain('Cannot render');
  expect(report).toContain('/cities/nearest');
  const personalValues = ['swordfish', email, accessToken, refreshToken, '44.9384', '123.0304'];
  expect(personalValues.filter(value => report.includes(value))).toEqual([]);
});

it('keeps the app working while Sentry is unreachable', async () => {
  isSentryReachable = false;
  await crashConversation(await openConversation(), new Error('Defect'));

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});
