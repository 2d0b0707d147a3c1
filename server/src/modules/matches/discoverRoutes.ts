import {
  discoverQuerySchema,
  matchMapSchema,
  matchPageSchema,
  matchSearchSchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { discoverMatches, getMatchMap } from './discoverMatches';

export function registerDiscoverRoutes(server: ApiServer, context: ServiceContext): void {
  server.get(
    '/matches',
    { schema: { querystring: discoverQuerySchema, response: { 200: matchPageSchema } } },
    request => discoverMatches(context, request.userId, request.query),
  );

  server.get(
    '/matches/map',
    { schema: { querystring: matchSearchSchema, response: { 200: matchMapSchema } } },
    request => getMatchMap(context, request.userId, request.query),
  );
}
