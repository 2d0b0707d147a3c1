import type { City } from '@sidefoot/api-contract';
import { LocationFailureCard } from '@ui/shared/cities/LocationFailureCard';
import { useCityLocator } from '@ui/shared/cities/useCityLocator';
import { CardGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useTheme } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

export function LocationRow({ onLocate }: { onLocate: (city: City) => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { locateCity, isLocating, failure, clearFailure } = useCityLocator(onLocate);
  return (
    <>
      <CardGroup>
        <ListRow
          icon="crosshairs-gps"
          title={t('cities.location.action')}
          subtitle={t(isLocating ? 'cities.location.locating' : 'cities.location.hint')}
          trailing={isLocating && <ActivityIndicator color={colors.primary} />}
          isDisabled={isLocating || !isOnline}
          onPress={locateCity}
        />
      </CardGroup>
      {failure && <LocationFailureCard failure={failure} onDismiss={clearFailure} />}
    </>
  );
}
