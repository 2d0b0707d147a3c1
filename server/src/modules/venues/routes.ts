import {
  createVenueBodySchema,
  venuePageSchema,
  venueSchema,
  venueSearchQuerySchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getIdempotencyKey } from '../../http/idempotency';
import { createVenue, searchVenues } from './service';

export function registerVenueRoutes(server: ApiServer, context: ServiceContext): void {
  server.get(
    '/venues',
    { schema: { querystring: venueSearchQuerySchema, response: { 200: venuePageSchema } } },
    request => searchVenues(context, request.query),
  );

  server.post(
    '/venues',
    { schema: { body: createVenueBodySchema, response: { 200: venueSchema } } },
    request => createVenue(context, request.body, getIdempotencyKey(request)),
  );
}
