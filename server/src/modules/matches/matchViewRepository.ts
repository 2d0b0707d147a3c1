import type { MyMatchesQuery, ParticipationState } from '@sidefoot/api-contract';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';

import type { DatabaseContext } from '../../context';
import type { DB } from '../../database/schema';
import type { PageRequest, TimeCursor } from '../../http/paging';
import { hasNoBlockBetween } from '../blocks/blockRule';
import { buildTimelineClauses } from '../users/matchTimeline';
import { IS_CURRENT_PARTICIPATION } from './participationRepository';
import type { MatchRow } from './repository';

/** A match with its venue and one viewer's participation. */
export interface MatchViewRow extends MatchRow {
  venueName: string;
  address: string;
  hasPin: boolean;
  cityId: string;
  cityName: string;
  timeZone: string;
  viewerState: ParticipationState | null;
  viewerWaitlistPosition: number | null;
  pendingRequestCount: number;
}

type MatchViewQuery = SelectQueryBuilder<DB, 'matches', MatchViewRow>;

const VIEWER_WAITLIST_POSITION = sql<number | null>`
  case when participations.state = 'waitlisted' then (
    select count(*) from participations as waitlist
    where waitlist.match_id = matches.id and waitlist.state = 'waitlisted'
      and waitlist.queue_order <= participations.queue_order
  ) end`;

const PENDING_REQUEST_COUNT = sql<number>`
  case when participations.user_id = matches.organizer_id then (
    select count(*) from participations as requests
    where requests.match_id = matches.id and requests.state = 'requested'
  ) else 0 end`;

export function selectMatchViews(
  { database }: DatabaseContext,
  viewerId: string | Expression<string>,
): MatchViewQuery {
  return database
    .selectFrom('matches')
    .innerJoin('venues', 'venues.id', 'matches.venueId')
    .innerJoin('cities', 'cities.id', 'venues.cityId')
    .leftJoin('participations', join =>
      join
        .onRef('participations.matchId', '=', 'matches.id')
        .on('participations.userId', '=', viewerId)
        .on(IS_CURRENT_PARTICIPATION),
    )
    .selectAll('matches')
    .select([
      'venues.name as venueName',
      'venues.address',
      'venues.hasPin',
      'venues.cityId',
      'cities.name as cityName',
      'venues.timeZone',
      'participations.state as viewerState',
      VIEWER_WAITLIST_POSITION.as('viewerWaitlistPosition'),
      PENDING_REQUEST_COUNT.as('pendingRequestCount'),
    ]);
}

/** A hidden match, or one with a block between viewer and organizer, is visible only to its roster. */
export function findVisibleMatch(
  context: DatabaseContext,
  viewerId: string,
  matchId: string,
): Promise<MatchViewRow | undefined> {
  return selectMatchViews(context, viewerId)
    .where('matches.id', '=', matchId)
    .where(
      sql<boolean>`(
      participations.state <> 'removed'
      or (not matches.hidden and ${hasNoBlockBetween(viewerId, sql.ref('matches.organizerId'))})
    )`,
    )
    .executeTakeFirst();
}

export function findMatchesOfUser(
  context: DatabaseContext,
  { userId, period, now }: { userId: string; period: MyMatchesQuery['period']; now: Date },
  { after, rowLimit }: PageRequest<TimeCursor>,
): Promise<MatchViewRow[]> {
  const isUpcoming = period === 'upcoming';
  const { condition, order } = buildTimelineClauses({ isUpcoming, now, after });
  return selectMatchViews(context, userId)
    .where(
      isUpcoming
        ? sql<boolean>`participations.state <> 'removed'`
        : sql<boolean>`participations.state = 'confirmed'`,
    )
    .where(condition)
    .orderBy(order)
    .limit(sql.lit(rowLimit))
    .execute();
}
