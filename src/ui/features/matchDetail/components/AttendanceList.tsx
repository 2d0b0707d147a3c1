import { splitLocalTime } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { AttendanceEntry, Match } from '@sidefoot/api-contract';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { CardGroup } from '@ui/shared/components/Card';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { ScreenScrollView } from '@ui/shared/components/ScreenScrollView';
import { Column } from '@ui/shared/components/Stack';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttendanceChanges } from '../hooks/useAttendanceChanges';
import { AttendanceToggles } from './AttendanceToggles';
import { PlayerRow } from './PlayerRow';

interface AttendanceListProps {
  match: Match;
  entries: AttendanceEntry[];
}

export function AttendanceList({ match, entries }: AttendanceListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { date, time } = splitLocalTime(match.startLocal);
  const { players, isSaving, saveChanges } = useAttendanceChanges(match.id, entries);
  const unmarkedPlayers = players.filter(player => player.attendance === 'unknown');
  const markedCount = players.length - unmarkedPlayers.length;

  function markRestPresent(): void {
    saveChanges(unmarkedPlayers.map(({ userId }) => ({ userId, attendance: 'present' })));
  }

  return (
    <>
      <ScreenScrollView>
        <OfflineBanner />
        <Column gap="xxs">
          <AppText role="heading" variant="heading">
            {match.title}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {formatDate(date)} · {formatTime(time)}
          </AppText>
        </Column>
        <CardGroup>
          {players.map(player => (
            // The toggles leave no room for the level.
            <PlayerRow key={player.userId} player={{ ...player, skillLevel: null }}>
              <AttendanceToggles
                player={player}
                onChange={attendance => saveChanges([{ userId: player.userId, attendance }])}
              />
            </PlayerRow>
          ))}
        </CardGroup>
        <AppText variant="caption" color="textSecondary">
          {t('attendance.legend')}
        </AppText>
      </ScreenScrollView>
      <ActionBar hint={t('attendance.progress', { markedCount, playerCount: players.length })}>
        {unmarkedPlayers.length > 0 ? (
          <Button
            icon="check"
            label={t(markedCount === 0 ? 'attendance.markAll' : 'attendance.markRest')}
            requiresNetwork
            onPress={markRestPresent}
          />
        ) : (
          <Button label={t('common.done')} isLoading={isSaving} onPress={navigation.goBack} />
        )}
      </ActionBar>
    </>
  );
}
