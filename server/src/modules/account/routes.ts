import { deleteAccountQuerySchema, supportContactSchema } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { deleteAccount } from './deleteAccount';

export function registerAccountRoutes(server: ApiServer, context: ServiceContext): void {
  server.get('/support-contact', { schema: { response: { 200: supportContactSchema } } }, () => ({
    email: context.config.SUPPORT_EMAIL,
  }));

  server.delete(
    '/account',
    { schema: { querystring: deleteAccountQuerySchema } },
    async (request, reply) => {
      await deleteAccount(context, request.userId, request.query);
      return reply.status(204).send();
    },
  );
}
