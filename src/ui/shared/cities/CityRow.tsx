import { formatCityArea, getTypedPrefixLength } from '@domain/cities';
import type { City } from '@sidefoot/api-contract';
import { MAX_EXACT_MATCH_COUNT } from '@sidefoot/api-contract/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Icon, type IconName } from '../components/Icon';
import { ListRow } from '../components/ListRow';

interface CityRowProps {
  city: City & { upcomingMatchCount?: number };
  icon?: IconName;
  /** The region and the country by default. */
  subtitle?: string;
  /** When the name starts with it, only that part is bold. */
  searchText?: string;
  onSelect: (city: City) => void;
}

function MatchCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const label =
    count > MAX_EXACT_MATCH_COUNT
      ? t('cities.cappedMatchCount', { max: MAX_EXACT_MATCH_COUNT })
      : t('cities.matchCount', { count });
  return count > 0 ? (
    <Badge tone="success" label={label} />
  ) : (
    <AppText variant="caption" color="textSecondary">
      {label}
    </AppText>
  );
}

export function CityRow({
  city,
  icon = 'map-marker-outline',
  subtitle = formatCityArea(city),
  searchText = '',
  onSelect,
}: CityRowProps): ReactNode {
  const boldLength = getTypedPrefixLength(city.name, searchText) || city.name.length;
  return (
    <ListRow
      leading={<Icon name={icon} size="large" color="textSecondary" />}
      title={city.name.slice(0, boldLength)}
      titleSuffix={city.name.slice(boldLength)}
      subtitle={subtitle}
      trailing={
        city.upcomingMatchCount !== undefined && <MatchCount count={city.upcomingMatchCount} />
      }
      onPress={() => onSelect(city)}
    />
  );
}
