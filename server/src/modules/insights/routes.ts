import { insightsSchema } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getInsights } from './service';

export function registerInsightsRoutes(server: ApiServer, context: ServiceContext): void {
  server.get('/insights', { schema: { response: { 200: insightsSchema } } }, request =>
    getInsights(context, request.userId),
  );
}
