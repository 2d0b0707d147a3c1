import { sql, type Insertable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { SessionTokenKind, SessionTokens } from '../../database/schema';

export interface SessionRow {
  id: string;
  userId: string;
}

export function insertSession(
  { database }: DatabaseContext,
  userId: string,
  createdAt: Date,
): Promise<SessionRow> {
  return database
    .insertInto('sessions')
    .values({ userId, createdAt })
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
}

export async function insertTokens(
  { database }: DatabaseContext,
  tokens: Insertable<SessionTokens>[],
): Promise<void> {
  await database.insertInto('sessionTokens').values(tokens).execute();
}

/** Finds the session of an unexpired token of an active user. */
export function findSessionByToken(
  { database }: DatabaseContext,
  kind: SessionTokenKind,
  tokenHash: Buffer,
  now: Date,
): Promise<SessionRow | undefined> {
  return database
    .selectFrom('sessionTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'sessions.userId'])
    .where('tokenHash', '=', tokenHash)
    .where('kind', '=', kind)
    .where('expiresAt', '>', now)
    .where('users.status', '=', 'active')
    .executeTakeFirst();
}

/** Returns false when the session was deleted. Otherwise a deletion waits for the transaction. */
export async function lockSession(
  { database }: DatabaseContext,
  sessionId: string,
): Promise<boolean> {
  return (
    (await database
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forKeyShare()
      .executeTakeFirst()) !== undefined
  );
}

export async function shortenTokenLifetime(
  { database }: DatabaseContext,
  tokenHash: Buffer,
  latestExpiry: Date,
): Promise<void> {
  await database
    .updateTable('sessionTokens')
    .set({ expiresAt: sql`least(expires_at, ${latestExpiry})` })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(
  { database }: DatabaseContext,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteExpiredSessions(
  { database }: DatabaseContext,
  now: Date,
): Promise<void> {
  await database.deleteFrom('sessionTokens').where('expiresAt', '<=', now).execute();
  await database
    .deleteFrom('sessions')
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('sessionTokens')
            .select('sessionId')
            .whereRef('sessionId', '=', 'sessions.id'),
        ),
      ),
    )
    .execute();
}

export function deleteSessionsOfUser(
  { database }: DatabaseContext,
  userId: string,
): Promise<{ id: string }[]> {
  return database.deleteFrom('sessions').where('userId', '=', userId).returning('id').execute();
}
