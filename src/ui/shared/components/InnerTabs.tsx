import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, fontScales, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

interface InnerTabsProps<Key> {
  tabs: { key: Key; label: string; count?: number }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function InnerTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: InnerTabsProps<Key>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map(({ key, label, count = 0 }) => {
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onSelect(key)}
          >
            <AppText
              variant="tab"
              color={isSelected ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={fontScales.compact}
            >
              {label}
            </AppText>
            <CountBadge count={count} tone={isSelected ? 'primary' : 'neutral'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabList: {
    flexDirection: 'row',
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.primary },
}));
