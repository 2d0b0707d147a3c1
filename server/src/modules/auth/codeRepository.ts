import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { SignInCodes } from '../../database/schema';

export type SignInCodeRow = Selectable<SignInCodes>;

/** Serializes the transactions that count or check the codes of one email or IP address. */
export async function lockCodeOwner(
  { database }: DatabaseContext,
  ownerHash: Buffer,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(${ownerHash.readBigInt64BE()}::bigint)`.execute(database);
}

export async function countCodesSince(
  { database }: DatabaseContext,
  column: 'emailHash' | 'ipHash',
  hash: Buffer,
  since: Date,
): Promise<number> {
  const { codeCount } = await database
    .selectFrom('signInCodes')
    .select(eb => eb.fn.countAll<number>().as('codeCount'))
    .where(column, '=', hash)
    .where('createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return codeCount;
}

export function insertCode(
  { database }: DatabaseContext,
  code: Insertable<SignInCodes>,
): Promise<{ id: number }> {
  return database.insertInto('signInCodes').values(code).returning('id').executeTakeFirstOrThrow();
}

export function findLatestCode(
  { database }: DatabaseContext,
  emailHash: Buffer,
): Promise<SignInCodeRow | undefined> {
  return database
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function updateCode(
  { database }: DatabaseContext,
  codeId: number,
  changes: Updateable<SignInCodes>,
): Promise<void> {
  await database.updateTable('signInCodes').set(changes).where('id', '=', codeId).execute();
}

export async function deleteCode({ database }: DatabaseContext, codeId: number): Promise<void> {
  await database.deleteFrom('signInCodes').where('id', '=', codeId).execute();
}

export async function deleteCodesOfEmail(
  { database }: DatabaseContext,
  emailHash: Buffer,
): Promise<void> {
  await database.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
}

export async function deleteCodesCreatedBefore(
  { database }: DatabaseContext,
  time: Date,
): Promise<void> {
  await database.deleteFrom('signInCodes').where('createdAt', '<', time).execute();
}
