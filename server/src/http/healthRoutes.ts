import { sql } from 'kysely';

import type { ServiceContext } from '../context';
import type { EventSubscriber } from '../database/EventSubscriber';
import { ApiError } from './ApiError';
import type { ApiServer } from './ApiServer';

export function registerHealthRoutes(
  server: ApiServer,
  { database }: ServiceContext,
  eventSubscriber: EventSubscriber,
): void {
  const options = {
    config: { isPublic: true, isRateLimitExempt: true },
    logLevel: 'warn',
  } as const;

  // The app's reachability check expects 204.
  server.get('/health/live', options, (_request, reply) => reply.status(204).send());

  server.get('/health/ready', options, async () => {
    if (!eventSubscriber.isConnected) {
      throw new ApiError('service_unavailable', { dependency: 'LISTEN connection' });
    }
    await sql`select 1`.execute(database).catch(() => {
      throw new ApiError('service_unavailable', { dependency: 'database' });
    });
    return { status: 'ready' };
  });
}
