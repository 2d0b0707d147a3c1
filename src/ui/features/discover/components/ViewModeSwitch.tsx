import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

const VIEW_MODES = [
  { mode: 'list', icon: 'format-list-bulleted' },
  { mode: 'map', icon: 'map-outline' },
] as const;
/** On a narrower screen the labels would leave no room for the city's name. */
const MIN_LABELED_SCREEN_WIDTH = 360;

export type ViewMode = (typeof VIEW_MODES)[number]['mode'];

interface ViewModeSwitchProps {
  value: ViewMode;
  onChange: (mode: ViewMode) => void;
}

export function ViewModeSwitch({ value, onChange }: ViewModeSwitchProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const showsLabels = width >= MIN_LABELED_SCREEN_WIDTH * fontScale;
  return (
    <View role="radiogroup" aria-label={t('discover.viewModeLabel')} style={styles.track}>
      {VIEW_MODES.map(({ mode, icon }) => {
        const label = t(`discover.viewModes.${mode}`);
        const color = mode === value ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={label}
            aria-checked={mode === value}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            style={[styles.segment, mode === value && styles.selected]}
            onPress={() => onChange(mode)}
          >
            <Icon name={icon} size={showsLabels ? 'small' : 'medium'} color={color} />
            {showsLabels && (
              <AppText variant="label" color={color}>
                {label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
  selected: { backgroundColor: colors.primary },
}));
