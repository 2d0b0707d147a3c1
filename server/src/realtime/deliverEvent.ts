import type { DomainEvent, EventOf } from '../database/events';
import { findActiveParticipations } from '../modules/matches/participationRepository';
import { filterUnblockedUserIds, findOrganizerIds } from './audienceRepository';
import { CLOSE_CODES } from './closeCodes';
import {
  deliverMessageVisibility,
  deliverNewMessage,
  deliverReaction,
} from './conversationDelivery';
import type { RealtimeContext } from './handleFrame';
import { sendFrame } from './SocketRegistry';

/** A subscription can predate a block with the organizer. A deleted match has no organizer. */
async function findUnblockedSubscriberIds(
  context: RealtimeContext,
  matchId: string,
): Promise<string[]> {
  const subscriberIds = context.registry.listSubscriberIds(matchId);
  if (subscriberIds.length === 0) {
    return [];
  }
  const [organizerId] = await findOrganizerIds(context, matchId);
  return organizerId ? filterUnblockedUserIds(context, organizerId, subscriberIds) : subscriberIds;
}

async function findMatchAudience(context: RealtimeContext, matchId: string): Promise<string[]> {
  const participations = await findActiveParticipations(context, matchId);
  return [
    ...participations.map(({ userId }) => userId),
    ...(await findUnblockedSubscriberIds(context, matchId)),
  ];
}

async function deliverMatchStatus(
  context: RealtimeContext,
  { type, ...payload }: EventOf<'match.status'>,
): Promise<void> {
  context.registry.sendToUsers(await findMatchAudience(context, payload.matchId), {
    type,
    payload,
  });
}

/** Those who may not see this participation learn only that the match changed. */
async function deliverParticipationChange(
  context: RealtimeContext,
  { type, ...payload }: EventOf<'participation.changed'>,
): Promise<void> {
  const { matchId, userId, state } = payload;
  const audienceIds = await findMatchAudience(context, matchId);
  const isPrivate = state === 'requested' || state === 'removed';
  const viewerIds = [
    userId,
    ...(await filterUnblockedUserIds(
      context,
      userId,
      isPrivate ? await findOrganizerIds(context, matchId) : audienceIds,
    )),
  ];
  context.registry.sendToUsers(viewerIds, { type, payload });
  context.registry.sendToUsers(
    audienceIds.filter(id => !viewerIds.includes(id)),
    { type: 'match.changed', payload: { matchId } },
  );
}

function deliverPushQueued(
  { registry }: RealtimeContext,
  { type, userId, sessionId }: EventOf<'push.queued'>,
): void {
  const sessions = registry
    .listUserSessions(userId)
    .filter(session => session.sessionId === sessionId);
  sendFrame(
    sessions.map(session => session.socket),
    { type, payload: {} },
  );
}

function closeSessionSockets(
  { registry }: RealtimeContext,
  { userId, sessionId }: EventOf<'session.ended'>,
): void {
  for (const session of registry.listUserSessions(userId)) {
    if (session.sessionId === sessionId) {
      session.socket.close(CLOSE_CODES.unauthorized);
    }
  }
}

/** Sends an event to this process's sockets. Membership and blocks are checked here, at delivery. */
export async function deliverEvent(context: RealtimeContext, event: DomainEvent): Promise<void> {
  if (context.registry.isEmpty) {
    return;
  }
  switch (event.type) {
    case 'block.changed':
      return context.registry.sendToUsers([event.userId], { type: event.type, payload: {} });
    case 'conversation.changed':
      return context.registry.sendToUsers([event.userId], {
        type: event.type,
        payload: { conversationId: event.conversationId },
      });
    case 'group.changed':
      return context.registry.sendToUsers(context.registry.listSubscriberIds(event.groupId), {
        type: event.type,
        payload: { groupId: event.groupId },
      });
    case 'message.new':
      return deliverNewMessage(context, event);
    case 'message.hidden':
      return deliverMessageVisibility(context, event);
    case 'reaction.changed':
      return deliverReaction(context, event);
    case 'match.changed':
      return context.registry.sendToUsers(await findMatchAudience(context, event.matchId), {
        type: event.type,
        payload: { matchId: event.matchId },
      });
    case 'match.status':
      return deliverMatchStatus(context, event);
    case 'participation.changed':
      return deliverParticipationChange(context, event);
    case 'notification.new':
      return context.registry.sendToUsers([event.userId], {
        type: event.type,
        payload: { notificationId: event.notificationId },
      });
    case 'push.queued':
      return deliverPushQueued(context, event);
    case 'session.ended':
      return closeSessionSockets(context, event);
  }
}
