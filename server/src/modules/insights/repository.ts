import type { Attendance, Position } from '@sidefoot/api-contract';
import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';

export interface MatchCountRow {
  /** The month at the venue, as YYYY-MM. */
  month: string;
  position: Position;
  attendance: Attendance;
  matchCount: number;
}

/** Counts the completed matches in which the user was confirmed. */
export function countCompletedMatches(
  { database }: DatabaseContext,
  userId: string,
  now: Date,
): Promise<MatchCountRow[]> {
  return database
    .selectFrom('participations')
    .innerJoin('matches', 'matches.id', 'participations.matchId')
    .select([sql<string>`left(start_local, 7)`.as('month'), 'position', 'attendance'])
    .select(eb => eb.fn.countAll<number>().as('matchCount'))
    .where('userId', '=', userId)
    .where('state', '=', 'confirmed')
    .where('cancelledAt', 'is', null)
    .where(sql<Date>`start_utc + duration_min * interval '1 minute'`, '<=', now)
    .groupBy(['month', 'position', 'attendance'])
    .execute();
}
