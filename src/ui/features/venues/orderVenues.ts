import type { City, Venue } from '@sidefoot/api-contract';
import { RADIUS_KM } from '@sidefoot/api-contract/constants';
import { getDistanceKm } from '@sidefoot/api-contract/distance';

/** Without search text, every favorite near the city leads the list, even one from a page that is not loaded. */
export function orderFavoritesFirst(
  results: Venue[],
  favorites: Venue[],
  { city, searchText }: { city: City; searchText: string },
): Venue[] {
  const resultIds = new Set(results.map(venue => venue.id));
  const isBrowsing = searchText.trim() === '';
  const leadingVenues = favorites.filter(
    venue => resultIds.has(venue.id) || (isBrowsing && getDistanceKm(city, venue) <= RADIUS_KM.max),
  );
  const leadingIds = new Set(leadingVenues.map(venue => venue.id));
  return [...leadingVenues, ...results.filter(venue => !leadingIds.has(venue.id))];
}
