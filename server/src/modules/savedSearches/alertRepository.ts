import { SKILL_LEVELS, WEEKDAYS } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import { sql } from 'kysely';

import type { DatabaseContext } from '../../context';
import { isMatchInSearch } from '../matches/discoverRepository';

export interface AlertMatchRow extends Coordinates {
  id: string;
  organizerId: string;
  title: string;
  startLocal: string;
  venueName: string;
}

export function findAlertMatches(
  { database }: DatabaseContext,
  matchIds: string[],
): Promise<AlertMatchRow[]> {
  return database
    .selectFrom('matches')
    .innerJoin('venues', 'venues.id', 'matches.venueId')
    .select(['matches.id', 'organizerId', 'title', 'startLocal', 'matches.lat', 'matches.lon'])
    .select('venues.name as venueName')
    .where(sql<boolean>`matches.id = any(${matchIds})`)
    .execute();
}

interface AlertRecipient {
  userId: string;
  matchId: string;
}

/** Pairs each paid user who has an alert in `cells` with the earliest of the matches that fits it. */
export async function findAlertRecipients(
  { database }: DatabaseContext,
  { matchIds, cells, now }: { matchIds: string[]; cells: number[]; now: Date },
): Promise<AlertRecipient[]> {
  const isInSearch = isMatchInSearch({
    viewerId: sql`searches.user_id`,
    circle: {
      lat: sql`searches.lat`,
      lon: sql`searches.lon`,
      latSpan: sql`searches.lat_span`,
      lonSpan: sql`searches.lon_span`,
      radiusKm: sql`searches.radius_km`,
    },
    startsAfter: now,
    levels: sql`coalesce(nullif(searches.levels, '{}'), ${SKILL_LEVELS})`,
    weekdays: sql`coalesce(nullif(searches.weekdays, '{}'), ${WEEKDAYS})`,
  });
  // The plan is read by a subselect, because PostgreSQL may run a join as a scan of all users.
  const { rows } = await sql<AlertRecipient>`
    select distinct on (searches.user_id) searches.user_id, matches.id as match_id
    from saved_searches as searches
    join matches on matches.id = any(${matchIds}) and matches.organizer_id <> searches.user_id
    where searches.alert_on and searches.grid_cell = any(${cells})
      and (select plan_expires_at from users where users.id = searches.user_id) > ${now}
      and ${isInSearch}
    order by searches.user_id, matches.start_utc`.execute(database);
  return rows;
}
