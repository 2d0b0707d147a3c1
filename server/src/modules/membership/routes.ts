import { membershipSchema } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getMembership } from './service';

export function registerMembershipRoutes(server: ApiServer, context: ServiceContext): void {
  server.get('/membership', { schema: { response: { 200: membershipSchema } } }, request =>
    getMembership(context, request.userId),
  );
}
