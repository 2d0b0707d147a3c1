import type { City } from '@sidefoot/api-contract';
import { CityRow } from '@ui/shared/cities/CityRow';
import { CitySection } from '@ui/shared/cities/CitySection';
import { useRefreshedCity } from '@ui/shared/cities/useRefreshedCity';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { useCurrentUserQuery } from '@ui/shared/hooks/useCurrentUser';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface SavedCitiesProps {
  recentCities: City[];
  onSelect: (city: City) => void;
}

function SavedCityRow({ city, ...rowProps }: ComponentProps<typeof CityRow>): ReactNode {
  return <CityRow {...rowProps} city={useRefreshedCity(city)} />;
}

export function SavedCities({ recentCities, onSelect }: SavedCitiesProps): ReactNode {
  const { t } = useTranslation();
  // Null during profile setup.
  const profileCity = useCurrentUserQuery().data?.city;
  const otherCities = recentCities.filter(city => city.id !== profileCity?.id);

  if (!profileCity && otherCities.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('cities.promptTitle')}
        message={t('cities.promptMessage')}
      />
    );
  }
  return (
    <CitySection title={t('cities.savedHeading')}>
      {profileCity && <SavedCityRow city={profileCity} icon="home-outline" onSelect={onSelect} />}
      {otherCities.map(city => (
        <SavedCityRow key={city.id} city={city} icon="history" onSelect={onSelect} />
      ))}
    </CitySection>
  );
}
