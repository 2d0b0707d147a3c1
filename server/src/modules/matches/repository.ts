import type { Insertable, Selectable, Updateable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { Matches } from '../../database/schema';

export type MatchRow = Selectable<Matches>;

export function insertMatch(
  { database }: DatabaseContext,
  match: Insertable<Matches>,
): Promise<MatchRow> {
  return database.insertInto('matches').values(match).returningAll().executeTakeFirstOrThrow();
}

export async function isTemplateOwner(
  { database }: DatabaseContext,
  organizerId: string,
  templateId: string,
): Promise<boolean> {
  const template = await database
    .selectFrom('templates')
    .select('id')
    .where('id', '=', templateId)
    .where('organizerId', '=', organizerId)
    .executeTakeFirst();
  return template !== undefined;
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

/** Locks, in id order, the matches that can still change and have the user on the roster. */
export function lockUpcomingMatchesOfUser(
  { database }: DatabaseContext,
  userId: string,
  now: Date,
): Promise<MatchRow[]> {
  const matchIds = database
    .selectFrom('participations')
    .select('matchId')
    .where('userId', '=', userId)
    .where('state', '<>', 'left');
  return database
    .selectFrom('matches')
    .selectAll()
    .where('id', 'in', matchIds)
    .where('cancelledAt', 'is', null)
    .where('startUtc', '>', now)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function updateMatch(
  { database }: DatabaseContext,
  matchId: string,
  changes: Updateable<Matches>,
): Promise<MatchRow> {
  if (changes.startUtc) {
    await database
      .updateTable('participations')
      .set({ matchStartUtc: changes.startUtc })
      .where('matchId', '=', matchId)
      .execute();
  }
  return database
    .updateTable('matches')
    .set(changes)
    .where('id', '=', matchId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteMatchRow(
  { database }: DatabaseContext,
  matchId: string,
): Promise<void> {
  await database.deleteFrom('matches').where('id', '=', matchId).execute();
}

export async function eraseNotesOfOrganizer(
  { database }: DatabaseContext,
  organizerId: string,
): Promise<void> {
  await database
    .updateTable('matches')
    .set({ notes: '', feeNote: null })
    .where('organizerId', '=', organizerId)
    .execute();
}
