import type { MatchStatus, ParticipationState } from '@sidefoot/api-contract';
import { sql } from 'kysely';

import type { ServiceContext } from '../context';

export const EVENT_CHANNEL = 'sidefoot_events';

interface MessageIds {
  conversationId: string;
  messageId: string;
  authorId: string;
}

/** A change that every server process hears about. It holds ids and states only: NOTIFY carries at most 8,000 bytes. */
export type DomainEvent =
  | { type: 'block.changed'; userId: string }
  | { type: 'conversation.changed'; conversationId: string; userId: string }
  | ({ type: 'message.new' } & MessageIds)
  | ({ type: 'message.hidden'; hidden: boolean } & MessageIds)
  | ({ type: 'reaction.changed'; userId: string; hasReacted: boolean } & MessageIds)
  | { type: 'group.changed'; groupId: string }
  | { type: 'match.changed'; matchId: string }
  | { type: 'match.status'; matchId: string; status: MatchStatus }
  | { type: 'notification.new'; userId: string; notificationId: string }
  | { type: 'participation.changed'; matchId: string; userId: string; state: ParticipationState }
  | { type: 'push.queued'; userId: string; sessionId: string }
  | { type: 'session.ended'; userId: string; sessionId: string };

export type EventOf<Type extends DomainEvent['type']> = Extract<DomainEvent, { type: Type }>;

/** A failure is only logged: the write is already committed, and clients refetch what they miss. */
export async function publishEvents(
  { database, logger }: ServiceContext,
  events: DomainEvent[],
): Promise<void> {
  if (events.length === 0) {
    return;
  }
  const payloads = events.map(event => JSON.stringify(event));
  try {
    await sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
      database,
    );
  } catch (err) {
    logger.error({ err, eventCount: events.length }, 'Publishing events failed');
  }
}
