import { fetchFavorites, setFavorite } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import type { Venue } from '@sidefoot/api-contract';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useApiMutation } from '../hooks/useApiMutation';
import { usePlusAccess } from '../membership/usePlusAccess';

export interface Favorites {
  /** Empty without Plus. */
  venues: Venue[];
  isFavorite: (venue: Venue) => boolean;
  /** The venue whose change is being saved. */
  pendingVenueId: string | undefined;
  /** Opens the upsell for a user without Plus. */
  toggleFavorite: (venue: Venue) => void;
}

/** Call it once for a screen: every call refetches the list. */
export function useFavorites(): Favorites {
  const { api } = useServices();
  const { hasPlus, openUpsell } = usePlusAccess();
  const queryKey = queryKeys.favorites(hasPlus);
  const { data } = useQuery({ queryKey, queryFn: () => fetchFavorites(api), enabled: hasPlus });
  const venues = hasPlus && data ? data.items.map(favorite => favorite.venue) : [];
  const isFavorite = (venue: Venue): boolean => venues.some(({ id }) => id === venue.id);
  const mutation = useApiMutation(queryKey, (client, venue: Venue) =>
    setFavorite(client, venue.id, !isFavorite(venue)),
  );

  return {
    venues,
    isFavorite,
    pendingVenueId: mutation.isPending ? mutation.variables.id : undefined,
    toggleFavorite: venue => (hasPlus ? mutation.mutate(venue) : openUpsell('favorites')),
  };
}
