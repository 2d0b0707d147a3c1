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
import { createCompiledQuery } from '../../database/compiledQuery';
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

interface SearchValues extends SearchCriteria, Record<keyof Circle, number> {
  startsBefore?: Date;
}

interface PageValues extends SearchValues {
  gridCells: number[];
  cursorTime?: Date;
  cursorId?: string;
}

type PageQuery = (context: DatabaseContext, values: PageValues) => Promise<MatchViewRow[]>;

/** One query for each combination of scan limit, filters and cursor. */
const pageQueriesByShape = new Map<string, PageQuery>();

/** Discover passes placeholders, and the alert job passes the columns of saved searches. */
interface SearchOperands {
  viewerId: string | Expression<string>;
  circle: Circle;
  startsAfter: Date | Expression<Date>;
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

/** start_local decides the day. The looser bounds on start_utc narrow the index range. */
function toSearchValues(criteria: SearchCriteria): SearchValues {
  const { center, radiusKm, startsAfter, dateFrom, dateTo } = criteria;
  return {
    ...criteria,
    ...center,
    ...getDegreeSpans(center, radiusKm),
    startsAfter: dateFrom
      ? max([startsAfter, addHours(new Date(dateFrom), -UTC_OFFSET_BOUND_HOURS)])
      : startsAfter,
    startsBefore: dateTo ? addHours(new Date(dateTo), 24 + UTC_OFFSET_BOUND_HOURS) : undefined,
  };
}

/**
 * True for a row of `matches` that Discover lists. It adds the filters that a saved search lacks.
 * The criteria select the conditions, and getOperand supplies their values.
 */
function isSearchResult(
  { dateFrom, dateTo, hasSpots, levels, weekdays }: SearchCriteria,
  getOperand: <Name extends keyof SearchValues>(name: Name) => Expression<SearchValues[Name]>,
): RawBuilder<boolean> {
  const conditions = [
    dateFrom && sql`left(matches.start_local, 10) >= ${getOperand('dateFrom')}`,
    dateTo && sql`left(matches.start_local, 10) <= ${getOperand('dateTo')}`,
    dateTo && sql`matches.start_utc < ${getOperand('startsBefore')}`,
    hasSpots && sql`matches.confirmed_count < matches.capacity`,
    isMatchInSearch({
      viewerId: getOperand('viewerId'),
      circle: {
        lat: getOperand('lat'),
        lon: getOperand('lon'),
        latSpan: getOperand('latSpan'),
        lonSpan: getOperand('lonSpan'),
        radiusKm: getOperand('radiusKm'),
      },
      startsAfter: getOperand('startsAfter'),
      levels: levels && sql`${getOperand('levels')}`,
      weekdays: weekdays && sql`${getOperand('weekdays')}`,
    }),
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` and `)})`;
}

/** Reads at most one page from the index range of each grid cell, and merges those. */
function createPageQuery(
  criteria: SearchCriteria,
  hasCursor: boolean,
  scanLimit: number,
): PageQuery {
  return createCompiledQuery<PageValues, MatchViewRow>((context, createPlaceholder) => {
    const isAfterCursor = hasCursor
      ? sql`(start_utc > ${createPlaceholder('cursorTime')} or id > ${createPlaceholder('cursorId')})`
      : sql`true`;
    // The subselect hides the number of cells, which would make PostgreSQL plan every call.
    const pageIds = sql`
      select cell_page.id
      from unnest((select ${createPlaceholder('gridCells')}::integer[])) as cell
      cross join lateral (
        select id, start_utc from matches
        where grid_cell = cell and ${isSearchResult(criteria, createPlaceholder)} and ${isAfterCursor}
        order by start_utc, id limit ${sql.lit(scanLimit)}
      ) as cell_page
      order by cell_page.start_utc, cell_page.id limit ${sql.lit(scanLimit)}`;

    return selectMatchViews(context, createPlaceholder('viewerId'))
      .where(sql<boolean>`matches.id = any(array(${pageIds}))`)
      .orderBy('startUtc')
      .orderBy('matches.id');
  });
}

function getPageQuery(criteria: SearchCriteria, hasCursor: boolean, scanLimit: number): PageQuery {
  const { dateFrom, dateTo, hasSpots, levels, weekdays } = criteria;
  const shape = [
    scanLimit,
    hasCursor,
    [dateFrom, dateTo, hasSpots, levels, weekdays].map(Boolean),
  ].join();
  const queryPage =
    pageQueriesByShape.get(shape) ?? createPageQuery(criteria, hasCursor, scanLimit);
  pageQueriesByShape.set(shape, queryPage);
  return queryPage;
}

export async function findMatchesNear(
  context: DatabaseContext,
  criteria: SearchCriteria,
  { after, rowLimit }: PageRequest<TimeCursor>,
): Promise<MatchViewRow[]> {
  const scanLimit = SCAN_LIMITS.find(limit => limit >= rowLimit) ?? rowLimit;
  const queryPage = getPageQuery(criteria, Boolean(after), scanLimit);
  // The index scan begins at startsAfter, so a later page moves it to just before the cursor.
  const startsAfter = after
    ? max([criteria.startsAfter, after.time.getTime() - 1])
    : criteria.startsAfter;
  const rows = await queryPage(context, {
    ...toSearchValues({ ...criteria, startsAfter }),
    gridCells: listGridCells(criteria.center, criteria.radiusKm),
    cursorTime: after?.time,
    cursorId: after?.id,
  });
  return rows.slice(0, rowLimit);
}
