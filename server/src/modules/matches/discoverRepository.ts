import type { DiscoverQuery } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import { sql, type RawBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { PageRequest, TimeCursor } from '../../http/paging';
import { hasNoBlockBetween } from '../blocks/blockRule';
import { listGridCells } from '../cities/geography';
import { selectMatchViews, type MatchViewRow } from './matchViewRepository';

interface MatchSearch extends Pick<
  DiscoverQuery,
  'radiusKm' | 'dateFrom' | 'dateTo' | 'levels' | 'hasSpots'
> {
  viewerId: string;
  center: Coordinates;
  now: Date;
}

function buildSearchCondition(
  search: MatchSearch,
  after: TimeCursor | undefined,
): RawBuilder<unknown> {
  const { viewerId, center, radiusKm, now, dateFrom, dateTo, levels, hasSpots } = search;
  const conditions = [
    sql`cancelled_at is null and not hidden and start_utc > ${now}`,
    sql`distance_km(${center.lat}, ${center.lon}, lat, lon) <= ${radiusKm}`,
    hasNoBlockBetween(viewerId, sql.ref('organizerId')),
    dateFrom && sql`left(start_local, 10) >= ${dateFrom}`,
    dateTo && sql`left(start_local, 10) <= ${dateTo}`,
    levels && sql`skill_level = any(${levels})`,
    hasSpots && sql`confirmed_count < capacity`,
    after && sql`(start_utc, id) > (${after.time}, ${after.id})`,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

/** Reads at most one page from the index range of each grid cell, and merges those. */
export function findMatchesNear(
  context: DatabaseContext,
  search: MatchSearch,
  { after, rowLimit }: PageRequest<TimeCursor>,
): Promise<MatchViewRow[]> {
  const pageIds = sql`
    select cell_page.id
    from unnest(${listGridCells(search.center, search.radiusKm)}::integer[]) as cell
    cross join lateral (
      select id, start_utc from matches
      where grid_cell = cell and ${buildSearchCondition(search, after)}
      order by start_utc, id limit ${rowLimit}
    ) as cell_page
    order by cell_page.start_utc, cell_page.id limit ${rowLimit}`;

  return selectMatchViews(context, search.viewerId)
    .where(sql<boolean>`matches.id = any(array(${pageIds}))`)
    .orderBy('startUtc')
    .orderBy('matches.id')
    .execute();
}
