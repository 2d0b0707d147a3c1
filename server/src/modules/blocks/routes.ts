import {
  authorPageSchema,
  pageQuerySchema,
  userIdParamsSchema,
  userSchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { blockUser, listBlockedPlayers, unblockUser } from './service';

export function registerBlockRoutes(server: ApiServer, context: ServiceContext): void {
  const schema = { params: userIdParamsSchema, response: { 200: userSchema } };

  server.get(
    '/blocks',
    { schema: { querystring: pageQuerySchema, response: { 200: authorPageSchema } } },
    request => listBlockedPlayers(context, request.userId, request.query),
  );

  server.put('/blocks/:userId', { schema }, request =>
    blockUser(context, { blockerId: request.userId, blockedId: request.params.userId }),
  );

  server.delete('/blocks/:userId', { schema }, request =>
    unblockUser(context, { blockerId: request.userId, blockedId: request.params.userId }),
  );
}
