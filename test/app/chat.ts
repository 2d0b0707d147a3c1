import { screen } from '@testing-library/react-native';

import { fillField, openScreen, pressButton, renderApp, server, waitForSocket } from '.';

/** Opens a direct conversation as the recipient of one message. */
export async function openChat(body = 'Who has a ball?') {
  const chat = await server.createTestDirectChat();
  await server.sendTestMessage(chat.sender.id, chat.conversationId, { body });
  const app = await renderApp({ user: chat.recipient });
  await waitForSocket(app.services);
  openScreen('Conversation', { conversationId: chat.conversationId });
  await screen.findByText(body);
  return { ...chat, ...app };
}

export async function sendText(text: string) {
  await fillField('Write a message', text);
  await pressButton('Send');
}
