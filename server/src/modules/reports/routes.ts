import {
  authorPageSchema,
  createReportBodySchema,
  idParamsSchema,
  pageQuerySchema,
  reportedItemDetailSchema,
  reportedItemPageSchema,
  reportQueueQuerySchema,
  reportSchema,
  resolutionBodySchema,
  userIdParamsSchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getIdempotencyKey } from '../../http/idempotency';
import { createReport } from './createReport';
import { getReportedItemDetail, listReportedItems } from './queue';
import { resolveReports } from './resolveReports';
import { liftSuspension, listSuspendedPlayers } from './suspensions';

function registerStaffRoutes(server: ApiServer, context: ServiceContext): void {
  const config = { isStaffOnly: true };

  server.get(
    '/staff/reported-items',
    {
      config,
      schema: { querystring: reportQueueQuerySchema, response: { 200: reportedItemPageSchema } },
    },
    request => listReportedItems(context, request.query),
  );

  server.get(
    '/staff/reported-items/:id',
    { config, schema: { params: idParamsSchema, response: { 200: reportedItemDetailSchema } } },
    request => getReportedItemDetail(context, request.params.id),
  );

  server.put(
    '/staff/reported-items/:id/resolution',
    { config, schema: { params: idParamsSchema, body: resolutionBodySchema } },
    async (request, reply) => {
      await resolveReports(context, request.userId, request.params.id, request.body.resolution);
      return reply.status(204).send();
    },
  );

  server.get(
    '/staff/suspensions',
    { config, schema: { querystring: pageQuerySchema, response: { 200: authorPageSchema } } },
    request => listSuspendedPlayers(context, request.query),
  );

  server.delete(
    '/staff/suspensions/:userId',
    { config, schema: { params: userIdParamsSchema } },
    async (request, reply) => {
      await liftSuspension(context, request.userId, request.params.userId);
      return reply.status(204).send();
    },
  );
}

export function registerReportRoutes(server: ApiServer, context: ServiceContext): void {
  server.post(
    '/reports',
    { schema: { body: createReportBodySchema, response: { 200: reportSchema } } },
    request => createReport(context, request.userId, request.body, getIdempotencyKey(request)),
  );

  registerStaffRoutes(server, context);
}
