import { IDENTITY_PROVIDERS } from '@sidefoot/api-contract';
import { z } from 'zod';

import { runTransaction } from '../../server/src/database/transaction';
import { ApiError } from '../../server/src/http/ApiError';
import type { ApiServer } from '../../server/src/http/ApiServer';
import { startSession } from '../../server/src/modules/auth/sessions';
import { findUserByEmail } from '../../server/src/modules/users/service';
import { TEST_LOGINS } from '../testLogins';
import type { DevContext } from './devContext';

const testLoginBodySchema = z.object({
  email: z.enum(Object.values(TEST_LOGINS).map(login => login.email)),
});

const identityBodySchema = z.object({ provider: z.enum(IDENTITY_PROVIDERS), email: z.email() });

export function registerDevSignInRoutes(server: ApiServer, context: DevContext): void {
  const config = { isPublic: true, isRateLimitExempt: true };

  server.post('/dev/sessions', { config, schema: { body: testLoginBodySchema } }, async request => {
    const user = await findUserByEmail(context, request.body.email);
    if (!user) {
      throw new ApiError('not_found', request.body, {
        userMessage: 'This test login is not in the database.',
      });
    }
    return runTransaction(context, transaction => startSession(transaction, user.id));
  });

  server.post(
    '/dev/identity-credentials',
    { config, schema: { body: identityBodySchema } },
    ({ body: { provider, email } }) =>
      context.devIdentityProvider.issueCredentials(
        provider,
        { sub: email, email },
        context.clock.now(),
      ),
  );

  server.get('/dev/sign-in-code', { config }, () => ({
    code: context.mailer.findLatestSignInCode() ?? null,
  }));
}
