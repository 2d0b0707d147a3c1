import type { IdentityProvider } from '@sidefoot/api-contract';
import type { Insertable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { AppleAuthorizations, Identities } from '../../database/schema';

interface StoredToken {
  encryptedRefreshToken: string | null;
}

export function findIdentity(
  { database }: DatabaseContext,
  provider: IdentityProvider,
  subject: string,
): Promise<{ userId: string } | undefined> {
  return database
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
}

/** A known identity keeps its user, and takes the new refresh token. */
export async function upsertIdentity(
  { database }: DatabaseContext,
  identity: Insertable<Identities>,
): Promise<void> {
  const { encryptedRefreshToken } = identity;
  await database
    .insertInto('identities')
    .values(identity)
    .onConflict(conflict =>
      conflict.columns(['provider', 'subject']).doUpdateSet({ encryptedRefreshToken }),
    )
    .execute();
}

export function deleteIdentitiesOfUser(
  { database }: DatabaseContext,
  userId: string,
): Promise<StoredToken[]> {
  return database
    .deleteFrom('identities')
    .where('userId', '=', userId)
    .returning('encryptedRefreshToken')
    .execute();
}

export async function insertAuthorization(
  { database }: DatabaseContext,
  authorization: Insertable<AppleAuthorizations>,
): Promise<void> {
  await database
    .insertInto('appleAuthorizations')
    .values(authorization)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Inside a transaction, it also locks the row. */
export function findAuthorization(
  { database }: DatabaseContext,
  nonceHash: string,
): Promise<StoredToken | undefined> {
  return database
    .selectFrom('appleAuthorizations')
    .select('encryptedRefreshToken')
    .where('nonceHash', '=', nonceHash)
    .forUpdate()
    .executeTakeFirst();
}

export async function clearAuthorizationToken(
  { database }: DatabaseContext,
  nonceHash: string,
): Promise<void> {
  await database
    .updateTable('appleAuthorizations')
    .set({ encryptedRefreshToken: null })
    .where('nonceHash', '=', nonceHash)
    .execute();
}

export async function deleteExpiredAuthorizations(
  { database }: DatabaseContext,
  now: Date,
): Promise<void> {
  await database.deleteFrom('appleAuthorizations').where('expiresAt', '<', now).execute();
}
