import type { Attendance, AttendanceEntry } from '@sidefoot/api-contract';
import { ATTENDANCE_MARKS } from '@sidefoot/api-contract/constants';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { ATTENDANCE_STYLES } from '@ui/shared/matches/attendanceStyles';
import { radii, sizes, spacing, useTheme } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** Three larger labels would not fit one line. */
const MAX_FONT_SCALE = 1.5;

interface AttendanceTogglesProps {
  player: AttendanceEntry;
  onChange: (attendance: Attendance) => void;
}

export function AttendanceToggles({ player, onChange }: AttendanceTogglesProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <Row role="radiogroup" gap="xxs">
      {ATTENDANCE_MARKS.map(mark => {
        const { icon, outlineIcon, foreground, background } = ATTENDANCE_STYLES[mark];
        const isSelected = player.attendance === mark;
        const color = isSelected ? foreground : 'textSecondary';
        const label = t(`attendance.marks.${mark}`);
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-label={t('attendance.markLabel', { name: player.displayName, mark: label })}
            aria-checked={isSelected}
            disabled={!isOnline}
            style={[styles.toggle, isSelected && { backgroundColor: colors[background] }]}
            onPress={() => onChange(isSelected ? 'unknown' : mark)}
          >
            <Icon name={isSelected ? icon : outlineIcon} size="large" color={color} />
            <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: sizes.tabBar,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
  },
});
