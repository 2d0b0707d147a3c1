import { sql, type Expression, type RawBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';

/** A user id as a value, or as a column through `sql.ref` or `eb.ref`. */
type UserIdOperand = string | Expression<string | null>;

/**
 * The one definition of a block: true when neither user has blocked the other. Pass the operand
 * that is constant in the query first, so that PostgreSQL reads that user's blocks once.
 */
export function hasNoBlockBetween(
  userId: UserIdOperand,
  otherUserId: UserIdOperand,
): RawBuilder<boolean> {
  return sql<boolean>`(${otherUserId}::uuid not in (
    select blocked_id from blocks where blocker_id = ${userId}
    union all
    select blocker_id from blocks where blocked_id = ${userId}
  ))`;
}

export async function isBlockedBetween(
  { database }: DatabaseContext,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const { hasNoBlock } = await database
    .selectNoFrom(hasNoBlockBetween(userId, otherUserId).as('hasNoBlock'))
    .executeTakeFirstOrThrow();
  return !hasNoBlock;
}
