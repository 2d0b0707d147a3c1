import {
  idParamsSchema,
  templateBodySchema,
  templateListSchema,
  templateSchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getIdempotencyKey } from '../../http/idempotency';
import { deleteTemplate, listTemplates, saveTemplate } from './service';

export function registerTemplateRoutes(server: ApiServer, context: ServiceContext): void {
  server.get('/templates', { schema: { response: { 200: templateListSchema } } }, request =>
    listTemplates(context, request.userId),
  );

  server.post(
    '/templates',
    { schema: { body: templateBodySchema, response: { 200: templateSchema } } },
    request => saveTemplate(context, request.userId, request.body, getIdempotencyKey(request)),
  );

  server.delete(
    '/templates/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteTemplate(context, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
