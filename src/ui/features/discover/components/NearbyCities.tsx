import { fetchNearbyCities } from '@data/endpoints/cities';
import { queryKeys } from '@data/query/queryKeys';
import type { City } from '@sidefoot/api-contract';
import { getDistanceKm } from '@sidefoot/api-contract/distance';
import { useQuery } from '@tanstack/react-query';
import { CityRow } from '@ui/shared/cities/CityRow';
import { CitySection } from '@ui/shared/cities/CitySection';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface NearbyCitiesProps {
  origin: City;
  onSelect: (city: City) => void;
}

/** A suggestion: it renders nothing until there are cities to offer. */
export function NearbyCities({ origin, onSelect }: NearbyCitiesProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatDistance } = useFormatters();
  const { data } = useQuery({
    queryKey: queryKeys.nearbyCities(origin.id),
    queryFn: () => fetchNearbyCities(api, origin.id),
  });

  if (!data?.items.length) {
    return null;
  }
  return (
    <CitySection title={t('discover.nearby.title')}>
      {data.items.map(city => (
        <CityRow
          key={city.id}
          city={city}
          subtitle={t('discover.nearby.subtitle', {
            area: city.region || city.country,
            distance: formatDistance(getDistanceKm(origin, city)),
          })}
          onSelect={onSelect}
        />
      ))}
    </CitySection>
  );
}
