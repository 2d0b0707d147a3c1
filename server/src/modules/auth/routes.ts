import {
  identityProviderListSchema,
  refreshBodySchema,
  requestCodeBodySchema,
  signInResultSchema,
  tokenPairSchema,
  verifyBodySchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { listIdentityProviders } from './identities';
import { requestSignInCode } from './requestSignInCode';
import { endSession, refreshSession } from './sessions';
import { signInWithCode } from './signInWithCode';
import { signInWithIdentity } from './signInWithIdentity';

export function registerAuthRoutes(server: ApiServer, context: ServiceContext): void {
  const config = { isPublic: true };

  server.get(
    '/auth/providers',
    { config, schema: { response: { 200: identityProviderListSchema } } },
    () => ({ providers: listIdentityProviders(context) }),
  );

  server.post(
    '/auth/request-code',
    { config, schema: { body: requestCodeBodySchema } },
    async (request, reply) => {
      await requestSignInCode(context, request.body.email, request.ip);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/verify',
    { config, schema: { body: verifyBodySchema, response: { 200: signInResultSchema } } },
    ({ body }) =>
      'idToken' in body ? signInWithIdentity(context, body) : signInWithCode(context, body),
  );

  server.post(
    '/auth/refresh',
    { config, schema: { body: refreshBodySchema, response: { 200: tokenPairSchema } } },
    request => refreshSession(context, request.body.refreshToken),
  );

  server.post(
    '/auth/sign-out',
    { config, schema: { body: refreshBodySchema } },
    async (request, reply) => {
      await endSession(context, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
}
