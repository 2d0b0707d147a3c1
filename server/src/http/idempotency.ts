import { subHours } from 'date-fns/subHours';
import type { FastifyRequest } from 'fastify';

import type { ServiceContext } from '../context';
import type { TransactionContext } from '../database/transaction';
import { ApiError } from './ApiError';

const MAX_KEY_LENGTH = 200;
const KEY_TTL_HOURS = 24;

export interface IdempotencyKey {
  userId: string;
  key: string;
  route: string;
}

export function getIdempotencyKey(request: FastifyRequest): IdempotencyKey | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') {
    return undefined;
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw new ApiError('invalid_request', { header: 'Idempotency-Key', maxLength: MAX_KEY_LENGTH });
  }
  return { userId: request.userId, key, route: `${request.method} ${request.url.split('?')[0]}` };
}

/**
 * Calls `createResource` and returns the id that it returns. When the key was used before, returns
 * the earlier id without calling it.
 */
export async function createResourceOnce(
  { database, clock }: TransactionContext,
  idempotencyKey: IdempotencyKey | undefined,
  createResource: () => Promise<string>,
): Promise<string> {
  if (!idempotencyKey) {
    return createResource();
  }
  // The no-op update waits for a concurrent request with the same key, then returns its row.
  const storedKey = await database
    .insertInto('idempotencyKeys')
    .values({ ...idempotencyKey, createdAt: clock.now() })
    .onConflict(conflict =>
      conflict.columns(['userId', 'key', 'route']).doUpdateSet({ key: idempotencyKey.key }),
    )
    .returning('resourceId')
    .executeTakeFirstOrThrow();
  if (storedKey.resourceId) {
    return storedKey.resourceId;
  }
  const resourceId = await createResource();
  await database
    .updateTable('idempotencyKeys')
    .set({ resourceId })
    .where(eb => eb.and({ ...idempotencyKey }))
    .execute();
  return resourceId;
}

export async function deleteExpiredIdempotencyKeys({
  database,
  clock,
}: ServiceContext): Promise<void> {
  await database
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', subHours(clock.now(), KEY_TTL_HOURS))
    .execute();
}
