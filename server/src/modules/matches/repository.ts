import type { Insertable, Selectable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { Matches } from '../../database/schema';

export type MatchRow = Selectable<Matches>;

export function insertMatch(
  { database }: DatabaseContext,
  match: Insertable<Matches>,
): Promise<MatchRow> {
  return database.insertInto('matches').values(match).returningAll().executeTakeFirstOrThrow();
}

/** FOR UPDATE would deadlock with the foreign key checks of other transactions. */
export function lockMatch(
  { database }: DatabaseContext,
  matchId: string,
): Promise<MatchRow | undefined> {
  return database
    .selectFrom('matches')
    .selectAll()
    .where('id', '=', matchId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function addToConfirmedCount(
  { database }: DatabaseContext,
  matchId: string,
  delta: number,
): Promise<MatchRow> {
  return database
    .updateTable('matches')
    .set(eb => ({ confirmedCount: eb('confirmedCount', '+', delta) }))
    .where('id', '=', matchId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
