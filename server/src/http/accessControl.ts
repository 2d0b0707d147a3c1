import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import type { ServiceContext } from '../context';
import { authenticateAccessToken } from '../modules/auth/sessions';
import { isStaff } from '../modules/users/accountStatus';
import { ApiError } from './ApiError';
import type { ApiServer } from './ApiServer';

function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Authenticates and rate-limits every request before its body is read. */
export async function registerAccessControl(
  server: ApiServer,
  context: ServiceContext,
): Promise<void> {
  await server.register(rateLimit, {
    global: false,
    max: context.config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: request => request.userId || request.ip,
  });
  const checkRateLimit = server.createRateLimit();

  server.decorateRequest('userId', '');
  server.decorateRequest('sessionId', '');

  server.addHook('onRequest', async (request, reply) => {
    const { isPublic, isStaffOnly, isRateLimitExempt } = request.routeOptions.config;

    const accessToken = getBearerToken(request);
    const session = accessToken && (await authenticateAccessToken(context, accessToken));
    if (session) {
      request.userId = session.userId;
      request.sessionId = session.id;
    }

    if (!isRateLimitExempt) {
      const limit = await checkRateLimit(request);
      if (!limit.isAllowed && limit.isExceeded) {
        void reply.header('retry-after', limit.ttlInSeconds);
        throw new ApiError('rate_limited', { maxRequestsPerMinute: limit.max });
      }
    }

    if (!session && !isPublic && !request.is404) {
      throw new ApiError('unauthorized');
    }
    if (isStaffOnly && !(await isStaff(context, request.userId))) {
      throw new ApiError('not_staff', { userId: request.userId });
    }
  });
}
