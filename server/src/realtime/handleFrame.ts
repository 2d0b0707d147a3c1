import type { Topic } from '@sidefoot/api-contract';

import type { ServiceContext } from '../context';
import { ApiError } from '../http/ApiError';
import { markConversationRead } from '../modules/conversations/inbox';
import { toggleReaction } from '../modules/conversations/messages';
import { sendMessage } from '../modules/conversations/sendMessage';
import { getGroup } from '../modules/groups/groups';
import { getMatchDetail } from '../modules/matches/getMatchDetail';
import type { ClientFrame } from './frameParser';
import type { SocketRegistry, SocketSession } from './SocketRegistry';

export interface RealtimeContext extends ServiceContext {
  registry: SocketRegistry;
}

/** Each throws not_found unless the user may see the resource. */
const TOPIC_READERS: Record<
  Topic['type'],
  (context: ServiceContext, userId: string, id: string) => Promise<unknown>
> = {
  group: getGroup,
  match: getMatchDetail,
};

/** Handles a frame of an authenticated socket, and returns the payload of request.ok. */
export async function handleFrame(
  context: RealtimeContext,
  session: SocketSession,
  { type, payload }: ClientFrame,
): Promise<object | void> {
  const { userId } = session;
  switch (type) {
    case 'session.authenticate':
      throw new ApiError('invalid_request', { reason: 'socket is already authenticated' });
    case 'session.ping':
      return;
    case 'topic.subscribe':
      await TOPIC_READERS[payload.type](context, userId, payload.id);
      return context.registry.addSubscription(session, payload);
    case 'topic.unsubscribe':
      return context.registry.removeSubscription(session, payload);
    case 'message.send':
      return sendMessage(context, userId, payload);
    case 'reaction.toggle':
      return toggleReaction(context, userId, payload.messageId);
    case 'conversation.read':
      return markConversationRead(
        context,
        { conversationId: payload.conversationId, userId },
        payload.sequenceNumber,
      );
  }
}
