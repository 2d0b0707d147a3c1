import type { Insertable, Selectable, Updateable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { Users } from '../../database/schema';

export type UserRow = Selectable<Users>;

export function findUser(
  { database }: DatabaseContext,
  userId: string,
): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
}

export function findUserByEmail(
  { database }: DatabaseContext,
  email: string,
): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** FOR UPDATE would deadlock with the foreign key checks of other transactions. */
export function lockUser(
  { database }: DatabaseContext,
  userId: string,
): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function insertUser(
  { database }: DatabaseContext,
  user: Insertable<Users>,
): Promise<UserRow> {
  return database.insertInto('users').values(user).returningAll().executeTakeFirstOrThrow();
}

export async function updateUser(
  { database }: DatabaseContext,
  userId: string,
  changes: Updateable<Users>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}
