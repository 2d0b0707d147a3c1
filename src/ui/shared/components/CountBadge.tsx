import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontScales, radii, sizes, spacing, TONES, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';

const MAX_EXACT_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}

/** Renders nothing for a count of 0. */
export function CountBadge({ count, tone = 'primary' }: { count: number; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="badge" color={foreground} maxFontSizeMultiplier={fontScales.compact}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.countBadge,
    minHeight: sizes.countBadge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
});
