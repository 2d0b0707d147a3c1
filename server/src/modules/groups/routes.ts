import {
  createGroupBodySchema,
  editGroupBodySchema,
  groupDetailSchema,
  groupMemberPageSchema,
  groupMemberParamsSchema,
  groupPageSchema,
  groupSearchQuerySchema,
  idParamsSchema,
  pageQuerySchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getIdempotencyKey } from '../../http/idempotency';
import { createGroup, editGroup, getGroupDetail, searchGroups } from './groups';
import { joinGroup, leaveGroup, listMembers, removeMember } from './members';

export function registerGroupRoutes(server: ApiServer, context: ServiceContext): void {
  const params = idParamsSchema;

  server.get(
    '/groups',
    { schema: { querystring: groupSearchQuerySchema, response: { 200: groupPageSchema } } },
    request => searchGroups(context, request.userId, request.query),
  );

  server.post(
    '/groups',
    { schema: { body: createGroupBodySchema, response: { 200: groupDetailSchema } } },
    request => createGroup(context, request.userId, request.body, getIdempotencyKey(request)),
  );

  server.get('/groups/:id', { schema: { params, response: { 200: groupDetailSchema } } }, request =>
    getGroupDetail(context, request.userId, request.params.id),
  );

  server.put(
    '/groups/:id',
    { schema: { params, body: editGroupBodySchema, response: { 200: groupDetailSchema } } },
    request => editGroup(context, request.userId, request.params.id, request.body),
  );

  server.post('/groups/:id/join', { schema: { params } }, async (request, reply) => {
    await joinGroup(context, request.userId, request.params.id);
    return reply.status(204).send();
  });

  server.post('/groups/:id/leave', { schema: { params } }, async (request, reply) => {
    await leaveGroup(context, request.userId, request.params.id);
    return reply.status(204).send();
  });

  server.get(
    '/groups/:id/members',
    { schema: { params, querystring: pageQuerySchema, response: { 200: groupMemberPageSchema } } },
    request => listMembers(context, request.userId, request.params.id, request.query),
  );

  server.delete(
    '/groups/:id/members/:userId',
    { schema: { params: groupMemberParamsSchema } },
    async (request, reply) => {
      await removeMember(context, request.userId, {
        groupId: request.params.id,
        userId: request.params.userId,
      });
      return reply.status(204).send();
    },
  );
}
