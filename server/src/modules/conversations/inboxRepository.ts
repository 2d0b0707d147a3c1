import { MAX_UNREAD_COUNT, type Conversation, type ConversationType } from '@sidefoot/api-contract';
import { sql, type Expression, type RawBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';
import { createCompiledQuery } from '../../database/compiledQuery';
import type { PageRequest, TimeCursor } from '../../http/paging';
import { hasNoBlockBetween } from '../blocks/blockRule';
import { selectAuthor } from '../users/author';
import { buildTimelineClauses, isUpcomingMatch } from '../users/matchTimeline';
import { isVisibleMessage, selectMessagePreview } from './messageViewRepository';
import type { MemberKey } from './repository';

export interface ConversationRow extends Omit<Conversation, 'title' | 'groupId'> {
  title: string | null;
}

export interface InboxRow extends ConversationRow {
  /** The time by which the row's list is ordered. */
  sortTime: Date;
}

export interface MemberAccess {
  type: ConversationType;
  lastSequenceNumber: number;
  isReadOnly: boolean;
  hasNoBlock: boolean;
}

/** A user's conversations, each with its match or, when direct, the other user. */
const MEMBERSHIPS = sql`
  conversation_members as member
  join conversations on conversations.id = member.conversation_id
  left join matches on matches.id = conversations.match_id
  left join lateral (
    select users.id, users.status
    from conversation_members as other join users on users.id = other.user_id
    where conversations.type = 'direct'
      and other.conversation_id = conversations.id and other.user_id <> member.user_id
    limit 1
  ) as peer on true`;

const IS_READ_ONLY = sql`(matches.cancelled_at is not null or peer.status is not distinct from 'deleted')`;

function hasNoBlockWithPeer(viewerId: string | Expression<string>): RawBuilder<boolean> {
  return sql`(peer.id is null or ${hasNoBlockBetween(viewerId, sql.ref('peer.id'))})`;
}

/** A member's own messages are never unread, because sending advances the read position. */
function selectUnreadCount(viewerId: string): RawBuilder<number> {
  return sql`(
    select count(*) from (
      select from messages
      where conversation_id = member.conversation_id
        and sequence_number > member.last_read_sequence_number
        and ${isVisibleMessage('messages', viewerId)}
      order by sequence_number limit ${sql.lit(MAX_UNREAD_COUNT)}
    ) as unread
  )`;
}

/** Reads only visible messages, so that a blocked user's message does not reorder the inbox. */
function selectLastActivityTime(viewerId: string): RawBuilder<Date> {
  return sql`coalesce((
    select messages.created_at from messages
    where conversation_id = conversations.id and ${isVisibleMessage('messages', viewerId)}
    order by sequence_number desc limit 1
  ), conversations.created_at)`;
}

function selectConversationColumns(viewerId: string, now: Date): RawBuilder<unknown> {
  return sql`
    conversations.id, conversations.type, conversations.match_id,
      coalesce(matches.title, conversations.title) as title,
      member.is_muted,
      ${IS_READ_ONLY} as is_read_only,
      (select count(*) from conversation_members where conversation_id = conversations.id) as member_count,
      ${selectAuthor(sql.ref('peer.id'))} as peer,
      (
        select json_build_object(
          'startLocal', matches.start_local, 'utcOffsetMinutes', matches.utc_offset_minutes,
          'venueName', venues.name, 'isUpcoming', ${isUpcomingMatch(now)}
        ) from venues where venues.id = matches.venue_id
      ) as match,
      ${selectMessagePreview(viewerId, sql`previewed.conversation_id = conversations.id`)} as last_message,
      ${selectUnreadCount(viewerId)} as unread_count`;
}

const queryMemberAccess = createCompiledQuery<MemberKey, MemberAccess>(
  (_context, createPlaceholder) => sql`
    select conversations.type, conversations.last_sequence_number, ${IS_READ_ONLY} as is_read_only,
      ${hasNoBlockWithPeer(createPlaceholder('userId'))} as has_no_block
    from ${MEMBERSHIPS}
    where member.conversation_id = ${createPlaceholder('conversationId')}
      and member.user_id = ${createPlaceholder('userId')}`,
);

export async function findMemberAccess(
  context: DatabaseContext,
  member: MemberKey,
): Promise<MemberAccess | undefined> {
  const [access] = await queryMemberAccess(context, member);
  return access;
}

export async function findConversation(
  { database }: DatabaseContext,
  { conversationId, userId }: MemberKey,
  now: Date,
): Promise<ConversationRow | undefined> {
  const { rows } = await sql<ConversationRow>`
    select ${selectConversationColumns(userId, now)} from ${MEMBERSHIPS}
    where member.user_id = ${userId} and conversations.id = ${conversationId}
      and ${hasNoBlockWithPeer(userId)}`.execute(database);
  return rows[0];
}

/** Latest activity first. A direct conversation appears with its first message. */
export async function findChatsByActivity(
  { database }: DatabaseContext,
  { viewerId, types, now }: { viewerId: string; types: readonly ConversationType[]; now: Date },
  { after, rowLimit }: PageRequest<TimeCursor>,
): Promise<InboxRow[]> {
  const { rows } = await sql<InboxRow>`
    select ${selectConversationColumns(viewerId, now)}, sort_time
    from ${MEMBERSHIPS}
    cross join lateral (select ${selectLastActivityTime(viewerId)} as sort_time) as activity
    where member.user_id = ${viewerId} and member.conversation_type = any(${types})
      and (conversations.type <> 'direct' or conversations.last_sequence_number > 0)
      and ${hasNoBlockWithPeer(viewerId)}
      and ${after ? sql`(sort_time, conversations.id) < (${after.time}, ${after.id})` : sql`true`}
    order by sort_time desc, conversations.id desc limit ${sql.lit(rowLimit)}`.execute(database);
  return rows;
}

/** In the order of My matches. */
export async function findMatchChats(
  { database }: DatabaseContext,
  { viewerId, isUpcoming, now }: { viewerId: string; isUpcoming: boolean; now: Date },
  { after, rowLimit }: PageRequest<TimeCursor>,
): Promise<InboxRow[]> {
  const { condition, order } = buildTimelineClauses({ isUpcoming, now, after });
  const { rows } = await sql<InboxRow>`
    select ${selectConversationColumns(viewerId, now)}, match_start_utc as sort_time
    from ${MEMBERSHIPS}
    join participations on participations.match_id = member.conversation_id
      and participations.user_id = member.user_id and participations.state = 'confirmed'
    where member.user_id = ${viewerId} and ${condition}
    order by ${order} limit ${sql.lit(rowLimit)}`.execute(database);
  return rows;
}

export async function sumUnreadCounts(
  { database }: DatabaseContext,
  viewerId: string,
): Promise<{ type: ConversationType; unreadCount: number }[]> {
  return database
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .select(['type', sql<number>`sum(${selectUnreadCount(viewerId)})::integer`.as('unreadCount')])
    .where('member.userId', '=', viewerId)
    .whereRef('lastSequenceNumber', '>', 'lastReadSequenceNumber')
    .groupBy('type')
    .execute();
}
