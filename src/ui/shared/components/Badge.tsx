import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, TONES, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Shown instead of an icon. */
  leading?: ReactNode;
}

export function Badge({ label, tone = 'neutral', icon, leading }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon ? <Icon name={icon} size="small" color={foreground} /> : leading}
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: sizes.badge,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
