import {
  CONVERSATION_TYPES,
  type Conversation,
  type ConversationDetail,
  type InboxQuery,
  type Page,
  type UnreadCounts,
} from '@sidefoot/api-contract';
import { z } from 'zod';

import type { ServiceContext } from '../../context';
import { publishEvents } from '../../database/events';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import {
  createPage,
  parsePageRequest,
  timeCursorSchema,
  type PageRequest,
} from '../../http/paging';
import { isBlockedBetween } from '../blocks/blockRule';
import { getUser, lockPlayer } from '../users/service';
import {
  findConversation,
  findChatsByActivity,
  findMatchChats,
  sumUnreadCounts,
  type ConversationRow,
  type InboxRow,
} from './inboxRepository';
import { getMemberAccess } from './members';
import {
  advanceReadPosition,
  findVisibleMemberIds,
  updateMemberMute,
  upsertDirectConversation,
  type MemberKey,
} from './repository';

const inboxCursorSchema = timeCursorSchema.extend({ isUpcoming: z.boolean() });

function toConversation(row: ConversationRow): Conversation {
  return {
    ...row,
    title: row.peer?.displayName ?? row.title ?? '',
    groupId: row.type === 'group' ? row.id : null,
  };
}

export async function getConversation(
  context: ServiceContext,
  member: MemberKey,
): Promise<ConversationDetail> {
  const row = await findConversation(context, member, context.clock.now());
  if (!row) {
    throw new ApiError(
      'not_found',
      { conversationId: member.conversationId },
      { userMessage: 'This chat is no longer available to you.' },
    );
  }
  const memberIds = await findVisibleMemberIds(context, member.userId, row.id);
  return { ...toConversation(row), memberIds };
}

/** One list: the chats of upcoming matches, then those of past ones. */
async function findMatchChatPage(
  context: ServiceContext,
  viewerId: string,
  pageRequest: PageRequest<z.infer<typeof inboxCursorSchema>>,
): Promise<InboxRow[]> {
  const now = context.clock.now();
  const pastFilter = { viewerId, now, isUpcoming: false };
  if (pageRequest.after?.isUpcoming === false) {
    return findMatchChats(context, pastFilter, pageRequest);
  }
  const sections = await Promise.all([
    findMatchChats(context, { viewerId, now, isUpcoming: true }, pageRequest),
    findMatchChats(context, pastFilter, { ...pageRequest, after: undefined }),
  ]);
  return sections.flat();
}

export async function listConversations(
  context: ServiceContext,
  viewerId: string,
  query: InboxQuery,
): Promise<Page<Conversation>> {
  const pageRequest = parsePageRequest(inboxCursorSchema, query);
  const types = query.type ? [query.type] : CONVERSATION_TYPES;
  const rows =
    query.type === 'match'
      ? await findMatchChatPage(context, viewerId, pageRequest)
      : await findChatsByActivity(
          context,
          { viewerId, types, now: context.clock.now() },
          pageRequest,
        );
  return createPage(rows, pageRequest, {
    toItem: toConversation,
    toCursor: row => ({
      isUpcoming: row.match?.isUpcoming ?? false,
      time: row.sortTime,
      id: row.id,
    }),
  });
}

export async function getUnreadCounts(
  context: ServiceContext,
  viewerId: string,
): Promise<UnreadCounts> {
  const counts = { direct: 0, match: 0, group: 0 };
  for (const { type, unreadCount } of await sumUnreadCounts(context, viewerId)) {
    counts[type] = unreadCount;
  }
  return counts;
}

export async function openDirectConversation(
  context: ServiceContext,
  userId: string,
  peerId: string,
): Promise<ConversationDetail> {
  const conversationId = await runTransaction(context, async transaction => {
    await lockPlayer(transaction, userId);
    const peer = await getUser(transaction, peerId);
    const isReachable = peer.id !== userId && peer.status === 'active' && peer.displayName !== null;
    if (!isReachable || (await isBlockedBetween(transaction, userId, peerId))) {
      throw new ApiError('messaging_unavailable', { userId: peerId });
    }
    return upsertDirectConversation(transaction, [userId, peerId], context.clock.now());
  });
  return getConversation(context, { conversationId, userId });
}

export async function setConversationMuted(
  context: ServiceContext,
  member: MemberKey,
  isMuted: boolean,
): Promise<ConversationDetail> {
  await updateMemberMute(context, member, isMuted);
  const conversation = await getConversation(context, member);
  await publishEvents(context, [{ type: 'conversation.changed', ...member }]);
  return conversation;
}

export async function markConversationRead(
  context: ServiceContext,
  member: MemberKey,
  sequenceNumber: number,
): Promise<void> {
  await getMemberAccess(context, member);
  if (await advanceReadPosition(context, member, sequenceNumber)) {
    await publishEvents(context, [{ type: 'conversation.changed', ...member }]);
  }
}
