import {
  DEFAULT_PAGE_SIZE,
  MAX_MAP_MATCHES,
  MAX_PAGE_SIZE,
  type MatchSearch,
} from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { sql, type Expression, type RawBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { PageRequest, TimeCursor } from '../../http/paging';
import { hasNoBlockBetween } from '../blocks/blockRule';
import { getDegreeSpans, listGridCells } from '../cities/geography';
import { isListedMatch, isMatchInCircle, type Circle } from '../cities/matchConditions';
import { selectMatchViews, type MatchViewRow } from './matchViewRepository';

/** Exceeds the UTC offset of every time zone. */
const UTC_OFFSET_BOUND_HOURS = 15;
/** PostgreSQL reuses a plan only for a literal limit, so rowLimit is rounded up to one of a few. */
const SCAN_LIMITS = [DEFAULT_PAGE_SIZE + 1, MAX_PAGE_SIZE + 1, MAX_MAP_MATCHES + 1];

export interface SearchCriteria extends Omit<MatchSearch, 'cityId'> {
  viewerId: string;
  center: Coordinates;
  startsAfter: Date;
}

/** Discover passes values, and the alert job passes the columns of saved searches. */
interface SearchOperands {
  viewerId: string | Expression<string>;
  circle: Circle;
  startsAfter: Date;
  levels?: number[] | Expression<number[]>;
  weekdays?: number[] | Expression<number[]>;
}

/** The matching rule that Discover and alerts share, as a condition on a row of `matches`. */
export function isMatchInSearch(operands: SearchOperands): RawBuilder<boolean> {
  const { viewerId, circle, startsAfter, levels, weekdays } = operands;
  const weekday = sql`extract(isodow from matches.start_local::timestamp)::integer`;
  const conditions = [
    isListedMatch(startsAfter),
    levels && sql`array_position(${levels}::smallint[], matches.skill_level) is not null`,
    weekdays && sql`array_position(${weekdays}::integer[], ${weekday}) is not null`,
    isMatchInCircle(circle),
    hasNoBlockBetween(viewerId, sql`matches.organizer_id`),
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` and `)})`;
}

/** True for a row of `matches` that Discover lists. It adds the filters that a saved search lacks. */
export function isSearchResult(criteria: SearchCriteria): RawBuilder<boolean> {
  const { center, radiusKm, startsAfter, dateFrom, dateTo, hasSpots } = criteria;
  const circle = { ...center, ...getDegreeSpans(center, radiusKm), radiusKm };
  // start_local decides the day. The looser bounds on start_utc narrow the index range.
  const earliestStart = dateFrom
    ? max([startsAfter, addHours(new Date(dateFrom), -UTC_OFFSET_BOUND_HOURS)])
    : startsAfter;
  const conditions = [
    dateFrom && sql`left(matches.start_local, 10) >= ${dateFrom}`,
    dateTo && sql`left(matches.start_local, 10) <= ${dateTo}`,
    dateTo && sql`matches.start_utc < ${addHours(new Date(dateTo), 24 + UTC_OFFSET_BOUND_HOURS)}`,
    hasSpots && sql`matches.confirmed_count < matches.capacity`,
    isMatchInSearch({ ...criteria, circle, startsAfter: earliestStart }),
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` and `)})`;
}

/** Reads at most one page from the index range of each grid cell, and merges those. */
export async function findMatchesNear(
  context: DatabaseContext,
  criteria: SearchCriteria,
  { after, rowLimit }: PageRequest<TimeCursor>,
): Promise<MatchViewRow[]> {
  const scanLimit = sql.lit(SCAN_LIMITS.find(limit => limit >= rowLimit) ?? rowLimit);
  // The index scan begins at startsAfter, so a later page moves it to just before the cursor.
  const startsAfter = after
    ? max([criteria.startsAfter, after.time.getTime() - 1])
    : criteria.startsAfter;
  const isAfterCursor = after ? sql`(start_utc > ${after.time} or id > ${after.id})` : sql`true`;
  // The subselect hides the number of cells, which would make PostgreSQL plan every call.
  const pageIds = sql`
    select cell_page.id
    from unnest((select ${listGridCells(criteria.center, criteria.radiusKm)}::integer[])) as cell
    cross join lateral (
      select id, start_utc from matches
      where grid_cell = cell and ${isSearchResult({ ...criteria, startsAfter })} and ${isAfterCursor}
      order by start_utc, id limit ${scanLimit}
    ) as cell_page
    order by cell_page.start_utc, cell_page.id limit ${scanLimit}`;

  const rows = await selectMatchViews(context, criteria.viewerId)
    .where(sql<boolean>`matches.id = any(array(${pageIds}))`)
    .orderBy('startUtc')
    .orderBy('matches.id')
    .execute();
  return rows.slice(0, rowLimit);
}
