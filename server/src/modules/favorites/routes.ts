import { favoriteVenueListSchema, idParamsSchema } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { addFavorite, deleteFavorite, listFavorites } from './service';

export function registerFavoriteRoutes(server: ApiServer, context: ServiceContext): void {
  server.get(
    '/favorite-venues',
    { schema: { response: { 200: favoriteVenueListSchema } } },
    request => listFavorites(context, request.userId),
  );

  server.put(
    '/favorite-venues/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await addFavorite(context, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/favorite-venues/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteFavorite(context, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
