import { fetchCity } from '@data/endpoints/cities';
import { queryKeys } from '@data/query/queryKeys';
import type { City, Venue } from '@sidefoot/api-contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';

/** Returns defaultCity until a venue is chosen and its city is loaded. */
export function useVenueCity(venue: Venue | undefined, defaultCity: City): City {
  const { api } = useServices();
  const cityId = venue?.cityId ?? defaultCity.id;
  const { data } = useQuery({
    queryKey: queryKeys.city(cityId),
    queryFn: () => fetchCity(api, cityId),
  });
  return data ?? defaultCity;
}
