import type { EventOf } from '../database/events';
import { toMessage } from '../modules/conversations/messages';
import {
  filterUnblockedUserIds,
  findConversationAudience,
  queryMessageWithAudience,
} from './audienceRepository';
import type { RealtimeContext } from './handleFrame';

export async function deliverNewMessage(
  context: RealtimeContext,
  { type, messageId, authorId }: EventOf<'message.new'>,
): Promise<void> {
  const [row] = await queryMessageWithAudience(context, { messageId, authorId });
  if (!row || row.hidden) {
    return;
  }
  const { audienceIds, ...view } = row;
  // The view is the author's. An early reaction follows in its own event, which checks blocks.
  const message = { ...toMessage(view), ballReactions: [] };
  const quoteViewerIds = new Set(
    message.replyTo
      ? await filterUnblockedUserIds(context, message.replyTo.author.userId, audienceIds)
      : audienceIds,
  );
  context.registry.sendToUsers([...quoteViewerIds], { type, payload: message });
  context.registry.sendToUsers(
    audienceIds.filter(id => !quoteViewerIds.has(id)),
    { type, payload: { ...message, replyTo: null } },
  );
}

export async function deliverMessageVisibility(
  context: RealtimeContext,
  { type, authorId, ...payload }: EventOf<'message.hidden'>,
): Promise<void> {
  context.registry.sendToUsers(
    await findConversationAudience(context, payload.conversationId, authorId),
    { type, payload },
  );
}

export async function deliverReaction(
  context: RealtimeContext,
  { type, authorId, ...payload }: EventOf<'reaction.changed'>,
): Promise<void> {
  const audienceIds = await findConversationAudience(context, payload.conversationId, authorId);
  context.registry.sendToUsers(await filterUnblockedUserIds(context, payload.userId, audienceIds), {
    type,
    payload,
  });
}
