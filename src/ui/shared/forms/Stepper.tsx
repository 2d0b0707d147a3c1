import type { Range } from '@sidefoot/api-contract/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { createThemedStyles, radii, sizes } from '../theme';

interface StepperProps {
  label: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, range, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        color="primary"
        label={t('common.decrease', { label })}
        isDisabled={value <= range.min}
        onPress={() => changeValue(value - 1)}
      />
      <View style={styles.value}>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      <IconButton
        icon="plus"
        color="primary"
        label={t('common.increase', { label })}
        isDisabled={value >= range.max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
