import {
  cityParamsSchema,
  cityResultListSchema,
  citySchema,
  citySearchQuerySchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { searchCities } from './searchCities';
import { getCity } from './service';

export function registerCityRoutes(server: ApiServer, context: ServiceContext): void {
  const config = { isPublic: true };

  server.get(
    '/cities',
    {
      config,
      schema: { querystring: citySearchQuerySchema, response: { 200: cityResultListSchema } },
    },
    async request => ({ items: await searchCities(context, request.query.q) }),
  );

  server.get(
    '/cities/:id',
    { config, schema: { params: cityParamsSchema, response: { 200: citySchema } } },
    request => getCity(context, request.params.id),
  );
}
