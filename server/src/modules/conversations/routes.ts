import {
  conversationDetailSchema,
  conversationPageSchema,
  directConversationBodySchema,
  idParamsSchema,
  inboxQuerySchema,
  messagePageSchema,
  muteBodySchema,
  pageQuerySchema,
  unreadCountsSchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import {
  getConversation,
  getUnreadCounts,
  listConversations,
  openDirectConversation,
  setConversationMuted,
} from './inbox';
import { deleteMessage, listMessages } from './messages';
import type { MemberKey } from './repository';

function getMemberKey(request: { userId: string; params: { id: string } }): MemberKey {
  return { conversationId: request.params.id, userId: request.userId };
}

export function registerConversationRoutes(server: ApiServer, context: ServiceContext): void {
  server.get(
    '/conversations',
    { schema: { querystring: inboxQuerySchema, response: { 200: conversationPageSchema } } },
    request => listConversations(context, request.userId, request.query),
  );

  server.get(
    '/conversations/unread-counts',
    { schema: { response: { 200: unreadCountsSchema } } },
    request => getUnreadCounts(context, request.userId),
  );

  server.post(
    '/conversations/direct',
    { schema: { body: directConversationBodySchema, response: { 200: conversationDetailSchema } } },
    request => openDirectConversation(context, request.userId, request.body.userId),
  );

  server.get(
    '/conversations/:id',
    { schema: { params: idParamsSchema, response: { 200: conversationDetailSchema } } },
    request => getConversation(context, getMemberKey(request)),
  );

  server.put(
    '/conversations/:id/mute',
    {
      schema: {
        params: idParamsSchema,
        body: muteBodySchema,
        response: { 200: conversationDetailSchema },
      },
    },
    request => setConversationMuted(context, getMemberKey(request), request.body.isMuted),
  );

  server.get(
    '/conversations/:id/messages',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    request => listMessages(context, getMemberKey(request), request.query),
  );

  server.delete('/messages/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await deleteMessage(context, request.userId, request.params.id);
    return reply.status(204).send();
  });
}
