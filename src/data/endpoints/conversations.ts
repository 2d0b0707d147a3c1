import type {
  Conversation,
  ConversationType,
  Message,
  MessagePage,
  Page,
  SendMessagePayload,
  UnreadCounts,
} from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';
import type { RealtimeClient } from '../realtime/RealtimeClient';

/** More than fills the tallest screen. */
const MESSAGE_PAGE_SIZE = 40;

export function fetchInbox(
  api: ApiClient,
  type: ConversationType,
  cursor?: string,
): Promise<Page<Conversation>> {
  return api.request('GET', '/conversations', { query: { type, cursor } });
}

export function fetchUnreadCounts(api: ApiClient): Promise<UnreadCounts> {
  return api.request('GET', '/conversations/unread-counts');
}

export function fetchConversation(api: ApiClient, conversationId: string): Promise<Conversation> {
  return api.request('GET', `/conversations/${conversationId}`);
}

export function openDirectConversation(api: ApiClient, userId: string): Promise<Conversation> {
  return api.request('POST', '/conversations/direct', { body: { userId } });
}

export function setConversationMuted(
  api: ApiClient,
  conversationId: string,
  isMuted: boolean,
): Promise<Conversation> {
  return api.request('PUT', `/conversations/${conversationId}/mute`, { body: { isMuted } });
}

export function fetchMessages(
  api: ApiClient,
  conversationId: string,
  cursor?: string,
): Promise<MessagePage> {
  return api.request('GET', `/conversations/${conversationId}/messages`, {
    query: { cursor, limit: MESSAGE_PAGE_SIZE },
  });
}

export function deleteMessage(api: ApiClient, messageId: string): Promise<void> {
  return api.request('DELETE', `/messages/${messageId}`);
}

export function sendMessage(
  realtime: RealtimeClient,
  payload: SendMessagePayload,
): Promise<Message> {
  return realtime.sendRequest('message.send', payload) as Promise<Message>;
}
