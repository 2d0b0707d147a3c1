import {
  createMatchBodySchema,
  editMatchBodySchema,
  idParamsSchema,
  matchDetailSchema,
  matchPageSchema,
  myMatchesQuerySchema,
  participationSchema,
  rosterEntryParamsSchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getIdempotencyKey } from '../../http/idempotency';
import { createMatch } from './createMatch';
import { deleteMatch } from './deleteMatch';
import { editMatch } from './editMatch';
import { getMatchDetail } from './getMatchDetail';
import { joinMatch } from './joinMatch';
import { leaveMatch } from './leaveMatch';
import { listMyMatches } from './listMyMatches';
import { confirmPlayer, handOverMatch, reinstatePlayer, removePlayer } from './rosterActions';

const ROSTER_ROUTES = [
  { method: 'DELETE', url: '/matches/:id/roster/:userId', runAction: removePlayer },
  { method: 'POST', url: '/matches/:id/roster/:userId/confirm', runAction: confirmPlayer },
  { method: 'POST', url: '/matches/:id/roster/:userId/reinstate', runAction: reinstatePlayer },
  { method: 'POST', url: '/matches/:id/roster/:userId/hand-over', runAction: handOverMatch },
];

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

  server.patch(
    '/matches/:id',
    {
      schema: {
        params: idParamsSchema,
        body: editMatchBodySchema,
        response: { 200: matchDetailSchema },
      },
    },
    request => editMatch(context, request.userId, request.params.id, request.body),
  );

  server.delete(
    '/matches/:id',
    { schema: { params: idParamsSchema, response: { 200: matchDetailSchema } } },
    request => deleteMatch(context, request.userId, request.params.id),
  );

  for (const { method, url, runAction } of ROSTER_ROUTES) {
    server.route({
      method,
      url,
      schema: { params: rosterEntryParamsSchema, response: { 200: matchDetailSchema } },
      handler: ({ userId, params }) =>
        runAction(context, { organizerId: userId, matchId: params.id, userId: params.userId }),
    });
  }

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
