import { formatCityArea } from '@domain/cities';
import type { CityResult } from '@sidefoot/api-contract';
import { MAX_EXACT_MATCH_COUNT } from '@sidefoot/api-contract/constants';
import { AppText } from '@ui/shared/components/AppText';
import { Badge } from '@ui/shared/components/Badge';
import { Icon } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function CityRow({ city, onPress }: { city: CityResult; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const count = city.upcomingMatchCount;
  const countLabel =
    count > MAX_EXACT_MATCH_COUNT
      ? t('cities.cappedMatchCount', { max: MAX_EXACT_MATCH_COUNT })
      : t('cities.matchCount', { count });
  return (
    <ListRow
      leading={<Icon name="map-marker-outline" size="large" color="textSecondary" />}
      title={city.name}
      subtitle={formatCityArea(city)}
      trailing={
        count > 0 ? (
          <Badge tone="success" label={countLabel} />
        ) : (
          <AppText variant="caption" color="textSecondary">
            {countLabel}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}
