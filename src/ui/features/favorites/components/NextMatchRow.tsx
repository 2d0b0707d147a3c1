import { splitLocalTime } from '@domain/dates';
import { getFreeSpotCount } from '@domain/matches';
import { useNavigation } from '@react-navigation/native';
import type { NextMatch } from '@sidefoot/api-contract';
import { Badge } from '@ui/shared/components/Badge';
import { ListRow } from '@ui/shared/components/ListRow';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NextMatchRow({ match }: { match: NextMatch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { date, time } = splitLocalTime(match.startLocal);
  const freeSpotCount = getFreeSpotCount(match);
  return (
    <ListRow
      title={match.title}
      subtitle={`${formatDate(date)} · ${formatTime(time)}`}
      trailing={
        <Badge
          tone={freeSpotCount > 0 ? 'success' : 'warning'}
          label={t('favorites.spots', { count: freeSpotCount })}
        />
      }
      hasChevron
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
    />
  );
}
