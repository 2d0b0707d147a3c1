import {
  idParamsSchema,
  savedSearchBodySchema,
  savedSearchListSchema,
  savedSearchSchema,
  searchAlertBodySchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getIdempotencyKey } from '../../http/idempotency';
import { deleteSavedSearch, listSavedSearches, saveSearch, setSearchAlert } from './service';

export function registerSavedSearchRoutes(server: ApiServer, context: ServiceContext): void {
  server.get('/saved-searches', { schema: { response: { 200: savedSearchListSchema } } }, request =>
    listSavedSearches(context, request.userId),
  );

  server.post(
    '/saved-searches',
    { schema: { body: savedSearchBodySchema, response: { 200: savedSearchSchema } } },
    request => saveSearch(context, request.userId, request.body, getIdempotencyKey(request)),
  );

  server.patch(
    '/saved-searches/:id',
    {
      schema: {
        params: idParamsSchema,
        body: searchAlertBodySchema,
        response: { 200: savedSearchSchema },
      },
    },
    request => setSearchAlert(context, request.userId, request.params.id, request.body.alertOn),
  );

  server.delete(
    '/saved-searches/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteSavedSearch(context, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
