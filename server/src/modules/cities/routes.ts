import {
  cityParamsSchema,
  cityResultListSchema,
  cityResultSchema,
  citySchema,
  citySearchQuerySchema,
  nearestCityBodySchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getNearestCity } from './getNearestCity';
import { listNearbyCities } from './listNearbyCities';
import { searchCities } from './searchCities';
import { getCityResult } from './service';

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
    { config, schema: { params: cityParamsSchema, response: { 200: cityResultSchema } } },
    request => getCityResult(context, request.params.id),
  );

  server.get(
    '/cities/:id/nearby',
    { config, schema: { params: cityParamsSchema, response: { 200: cityResultListSchema } } },
    async request => ({ items: await listNearbyCities(context, request.params.id) }),
  );

  // A POST, so that no URL holds the coordinates.
  server.post(
    '/cities/nearest',
    { config, schema: { body: nearestCityBodySchema, response: { 200: citySchema } } },
    request => getNearestCity(context, request.body),
  );
}
