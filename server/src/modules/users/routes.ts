import { profileBodySchema, userSchema } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getUser, updateProfile } from './service';

export function registerUserRoutes(server: ApiServer, context: ServiceContext): void {
  server.get('/me', { schema: { response: { 200: userSchema } } }, request =>
    getUser(context, request.userId),
  );

  server.put(
    '/me/profile',
    { schema: { body: profileBodySchema, response: { 200: userSchema } } },
    request => updateProfile(context, request.userId, request.body),
  );
}
