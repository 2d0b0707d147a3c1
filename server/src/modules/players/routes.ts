import { idParamsSchema, playerSchema } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getPlayer } from './service';

export function registerPlayerRoutes(server: ApiServer, context: ServiceContext): void {
  server.get(
    '/players/:id',
    { schema: { params: idParamsSchema, response: { 200: playerSchema } } },
    request => getPlayer(context, request.userId, request.params.id),
  );
}
