import { hasMatchStarted } from '@domain/matches';
import { useNavigation } from '@react-navigation/native';
import type { Match } from '@sidefoot/api-contract';
import { CardGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { useNow } from '@ui/shared/hooks/useNow';
import { PlusBadge } from '@ui/shared/membership/PlusBadge';
import { PLUS_TOOL_ICONS } from '@ui/shared/membership/plusTools';
import { usePlusAccess } from '@ui/shared/membership/usePlusAccess';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Without Plus it opens the tool's description, at any time. */
export function AttendanceLink({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPlus } = usePlusAccess();
  const hasStarted = hasMatchStarted(match, useNow());
  const canOpen = hasStarted || !hasPlus;
  const openAttendance = (): void => navigation.navigate('Attendance', { match });

  return (
    <CardGroup>
      <ListRow
        icon={PLUS_TOOL_ICONS.attendance}
        title={t('plusTools.tools.attendance.title')}
        subtitle={t(canOpen ? 'attendance.openHint' : 'attendance.notStartedHint')}
        trailing={!hasPlus && <PlusBadge />}
        hasChevron={canOpen}
        onPress={canOpen ? openAttendance : undefined}
      />
    </CardGroup>
  );
}
