import { fetchCity } from '@data/endpoints/cities';
import { queryKeys } from '@data/query/queryKeys';
import type { City } from '@sidefoot/api-contract';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

/** Updates what changes in a stored city: its UTC offset and its match count. */
export function useRefreshedCity(storedCity: City): City & { upcomingMatchCount?: number } {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.city(storedCity.id),
    queryFn: () => fetchCity(api, storedCity.id),
  });
  return data ?? { ...storedCity, upcomingMatchCount: undefined };
}
