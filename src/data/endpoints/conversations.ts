import type {
  Conversation,
  ConversationType,
  Message,
  MessagePage,
  Page,
  PageQuery,
  SendMessagePayload,
  UnreadCounts,
} from '@sidefoot/api-contract';
import { MAX_PAGE_SIZE } from '@sidefoot/api-contract/constants';

import type { ApiClient } from '../api/ApiClient';
import type { RealtimeClient } from '../realtime/RealtimeClient';

/** More than fills the tallest screen. */
export const MESSAGE_PAGE_SIZE = 40;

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

/** A limit above MAX_PAGE_SIZE takes several requests. */
export async function fetchMessages(
  api: ApiClient,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<MessagePage> {
  const page = await api.request<MessagePage>('GET', `/conversations/${conversationId}/messages`, {
    query: { cursor, limit: Math.min(limit, MAX_PAGE_SIZE) },
  });
  return extendMessagePage(api, conversationId, page, limit - MAX_PAGE_SIZE);
}

/** Appends up to messageCount older messages to the page. */
export async function extendMessagePage(
  api: ApiClient,
  conversationId: string,
  page: MessagePage,
  messageCount: number,
): Promise<MessagePage> {
  if (messageCount <= 0 || page.nextCursor === null) {
    return page;
  }
  const { items, nextCursor } = await fetchMessages(api, conversationId, {
    cursor: page.nextCursor,
    limit: messageCount,
  });
  return { ...page, items: [...page.items, ...items], nextCursor };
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
