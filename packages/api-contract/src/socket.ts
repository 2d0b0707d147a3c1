import { z } from 'zod';

import { idSchema } from './common';
import type { MatchStatus, ParticipationState } from './constants';
import { sendMessageSchema, type Message } from './conversations';
import type { ErrorResponse } from './errors';

export const frameSchema = z.object({
  type: z.string().max(50),
  payload: z.unknown().optional(),
  requestId: z.union([z.string().max(100), z.number()]).optional(),
});
export type RequestId = z.infer<typeof frameSchema>['requestId'];

/** A resource whose changes a client wants while it is on screen, although the user is not a member. */
const topicSchema = z.object({ type: z.enum(['match', 'group']), id: idSchema });
export type Topic = z.infer<typeof topicSchema>;

export const CLIENT_PAYLOAD_SCHEMAS = {
  'session.authenticate': z.object({ accessToken: z.string().max(200) }),
  'session.ping': z.object({}).optional(),
  'topic.subscribe': topicSchema,
  'topic.unsubscribe': topicSchema,
  'message.send': sendMessageSchema,
  'reaction.toggle': z.object({ messageId: idSchema }),
  'conversation.read': z.object({
    conversationId: idSchema,
    sequenceNumber: z.int32().nonnegative(),
  }),
};

export type ClientFrameType = keyof typeof CLIENT_PAYLOAD_SCHEMAS;
export type ClientPayloads = {
  [Type in ClientFrameType]: z.infer<(typeof CLIENT_PAYLOAD_SCHEMAS)[Type]>;
};

interface ServerPayloads {
  'session.ready': { userId: string };
  'request.ok': unknown;
  'request.error': ErrorResponse;
  /** The user blocked or unblocked someone, possibly on another device. */
  'block.changed': object;
  /** The user's membership, read position or mute setting changed, possibly on another device. */
  'conversation.changed': { conversationId: string };
  'message.new': Message;
  /** hidden is false when a moderator restores the message. */
  'message.hidden': { conversationId: string; messageId: string; hidden: boolean };
  'reaction.changed': {
    conversationId: string;
    messageId: string;
    userId: string;
    hasReacted: boolean;
  };
  /** The group, its members, or one of its posts or comments changed. */
  'group.changed': { groupId: string };
  'match.changed': { matchId: string };
  'match.status': { matchId: string; status: MatchStatus };
  'notification.new': { notificationId: string };
  /** Tells a device without APNs to poll now. */
  'push.queued': object;
  'participation.changed': { matchId: string; userId: string; state: ParticipationState };
}

export type ServerFrame = {
  [Type in keyof ServerPayloads]: {
    type: Type;
    payload: ServerPayloads[Type];
    requestId?: RequestId;
  };
}[keyof ServerPayloads];
