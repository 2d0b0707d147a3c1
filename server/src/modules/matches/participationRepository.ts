import type { Attendance, ParticipationState, RosterEntry } from '@sidefoot/api-contract';
import { sql, type Insertable, type Selectable } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { Participations } from '../../database/schema';
import { getPlayerVisibility } from '../blocks/playerVisibility';
import type { MatchRow } from './repository';

export type ParticipationRow = Selectable<Participations>;

export interface RosterRow extends Omit<RosterEntry, 'displayName'> {
  participationId: string;
  displayName: string | null;
  attendance: Attendance;
}

/** A literal, not a parameter, so that a prepared statement can use the partial index. */
export const IS_CURRENT_PARTICIPATION = sql<boolean>`participations.state <> 'left'`;

export function findParticipation(
  { database }: DatabaseContext,
  participationId: string,
): Promise<ParticipationRow | undefined> {
  return database
    .selectFrom('participations')
    .selectAll()
    .where('id', '=', participationId)
    .executeTakeFirst();
}

/** Finds the user's one participation in any state other than left. */
export function findCurrentParticipation(
  { database }: DatabaseContext,
  matchId: string,
  userId: string,
): Promise<ParticipationRow | undefined> {
  return database
    .selectFrom('participations')
    .selectAll()
    .where('matchId', '=', matchId)
    .where('userId', '=', userId)
    .where(IS_CURRENT_PARTICIPATION)
    .executeTakeFirst();
}

/** Returns as many participations from the head of the waitlist as the match has free spots. */
export function findPromotableParticipations(
  { database }: DatabaseContext,
  matchId: string,
): Promise<ParticipationRow[]> {
  return database
    .selectFrom('participations')
    .selectAll()
    .where('matchId', '=', matchId)
    .where('state', '=', 'waitlisted')
    .orderBy('queueOrder')
    .limit(sql<number>`(select capacity - confirmed_count from matches where id = ${matchId})`)
    .execute();
}

/** Finds the requested, confirmed and waitlisted participations. */
export function findActiveParticipations(
  { database }: DatabaseContext,
  matchId: string,
): Promise<ParticipationRow[]> {
  return database
    .selectFrom('participations')
    .selectAll()
    .where('matchId', '=', matchId)
    .where(IS_CURRENT_PARTICIPATION)
    .where('state', '<>', 'removed')
    .execute();
}

/** Finds the users with an active participation, except the organizer. */
export async function findOtherPlayerIds(
  context: DatabaseContext,
  match: MatchRow,
): Promise<string[]> {
  const participations = await findActiveParticipations(context, match.id);
  return participations.map(({ userId }) => userId).filter(userId => userId !== match.organizerId);
}

export async function hasOtherPlayerEverJoined(
  { database }: DatabaseContext,
  match: MatchRow,
): Promise<boolean> {
  const participation = await database
    .selectFrom('participations')
    .select('id')
    .where('matchId', '=', match.id)
    .where('userId', '<>', match.organizerId)
    .limit(1)
    .executeTakeFirst();
  return participation !== undefined;
}

export function findRoster(
  { database }: DatabaseContext,
  viewerId: string,
  matchId: string,
): Promise<RosterRow[]> {
  return database
    .selectFrom('participations')
    .innerJoin('users', 'users.id', 'participations.userId')
    .select(['userId', 'displayName', 'photoUrl', 'participations.position', 'skillLevel', 'state'])
    .select(['participations.id as participationId', 'attendance'])
    .select(getPlayerVisibility(viewerId, sql.ref('users.id')).as('visibility'))
    .where('matchId', '=', matchId)
    .where(IS_CURRENT_PARTICIPATION)
    .orderBy('queueOrder')
    .execute();
}

export function insertParticipation(
  { database }: DatabaseContext,
  participation: Insertable<Participations>,
): Promise<ParticipationRow> {
  return database
    .insertInto('participations')
    .values(participation)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Also moves the participation to the end of the queue of its new state. */
export function updateParticipationState(
  { database }: DatabaseContext,
  participationId: string,
  state: ParticipationState,
): Promise<ParticipationRow> {
  return database
    .updateTable('participations')
    .set({ state, queueOrder: sql`default` })
    .where('id', '=', participationId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateAttendance(
  { database }: DatabaseContext,
  participationId: string,
  attendance: Attendance,
): Promise<void> {
  await database
    .updateTable('participations')
    .set({ attendance })
    .where('id', '=', participationId)
    .execute();
}
