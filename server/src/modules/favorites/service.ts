import { MAX_FAVORITE_VENUES, type FavoriteVenueList } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { assertPaidPlan, hasPaidPlan } from '../membership/paidPlan';
import { lockActiveUser } from '../users/service';
import { getVenue, listVenues } from '../venues/service';
import { findFavoriteVenueIds, findNextMatches, insertFavorite } from './repository';

export { deleteFavorite, deleteFavoritesOfUser } from './repository';

export async function listFavorites(
  context: ServiceContext,
  userId: string,
): Promise<FavoriteVenueList> {
  const venueIds = await findFavoriteVenueIds(context, userId);
  const venues = await listVenues(context, venueIds);
  const matches = (await hasPaidPlan(context, userId))
    ? await findNextMatches(context, userId, venueIds, context.clock.now())
    : [];
  return {
    items: venues.map(venue => ({
      venueId: venue.id,
      venue,
      nextMatches: matches.filter(match => match.venueId === venue.id),
    })),
  };
}

export function addFavorite(
  context: ServiceContext,
  userId: string,
  venueId: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    await lockActiveUser(transaction, userId);
    await assertPaidPlan(transaction, userId);
    const venue = await getVenue(transaction, venueId);
    await insertFavorite(transaction, userId, venue.id);
    if ((await findFavoriteVenueIds(transaction, userId)).length > MAX_FAVORITE_VENUES) {
      throw new ApiError('favorite_limit_reached', { limit: MAX_FAVORITE_VENUES });
    }
  });
}
