import {
  createMatchBodySchema,
  idParamsSchema,
  matchDetailSchema,
  matchPageSchema,
  myMatchesQuerySchema,
  participationSchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getIdempotencyKey } from '../../http/idempotency';
import { createMatch } from './createMatch';
import { getMatchDetail } from './getMatchDetail';
import { joinMatch } from './joinMatch';
import { leaveMatch } from './leaveMatch';
import { listMyMatches } from './listMyMatches';

export function registerMatchRoutes(server: ApiServer, context: ServiceContext): void {
  server.get(
    '/me/matches',
    { schema: { querystring: myMatchesQuerySchema, response: { 200: matchPageSchema } } },
    request => listMyMatches(context, request.userId, request.query),
  );

  server.post(
    '/matches',
    { schema: { body: createMatchBodySchema, response: { 200: matchDetailSchema } } },
    request => createMatch(context, request.userId, request.body, getIdempotencyKey(request)),
  );

  server.get(
    '/matches/:id',
    { schema: { params: idParamsSchema, response: { 200: matchDetailSchema } } },
    request => getMatchDetail(context, request.userId, request.params.id),
  );

  server.post(
    '/matches/:id/join',
    { schema: { params: idParamsSchema, response: { 200: participationSchema } } },
    request => joinMatch(context, request.userId, request.params.id, getIdempotencyKey(request)),
  );

  server.post(
    '/matches/:id/leave',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await leaveMatch(context, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
