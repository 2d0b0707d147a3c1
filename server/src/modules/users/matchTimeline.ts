import { DURATION_MINUTES } from '@sidefoot/api-contract';
import { subMinutes } from 'date-fns/subMinutes';
import { sql, type RawBuilder } from 'kysely';

import type { TimeCursor } from '../../http/paging';

interface TimelineRange {
  /** Upcoming matches come soonest first and include those in progress. Past matches come latest first. */
  isUpcoming: boolean;
  now: Date;
  after: TimeCursor | undefined;
}

export function isUpcomingMatch(now: Date): RawBuilder<boolean> {
  return sql`(matches.start_utc + matches.duration_min * interval '1 minute' > ${now})`;
}

/**
 * The condition and order of a page of one user's participations, joined with their matches. It
 * follows participations_timeline_index, so a page costs the same however long the history is.
 */
export function buildTimelineClauses({
  isUpcoming,
  now,
  after,
}: TimelineRange): Record<'condition' | 'order', RawBuilder<boolean>> {
  const position = sql`(participations.match_start_utc, participations.match_id)`;
  const cursor = after && sql`(${after.time}, ${after.id})`;
  if (isUpcoming) {
    return {
      condition: sql`(${isUpcomingMatch(now)} and match_start_utc > ${subMinutes(now, DURATION_MINUTES.max)}
        and ${cursor ? sql`${position} > ${cursor}` : sql`true`})`,
      order: sql`match_start_utc, participations.match_id`,
    };
  }
  return {
    condition: sql`(not ${isUpcomingMatch(now)} and match_start_utc < ${now}
      and ${cursor ? sql`${position} < ${cursor}` : sql`true`})`,
    order: sql`match_start_utc desc, participations.match_id desc`,
  };
}
