import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useTheme } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, isDisabled, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          trackColor={{ false: colors.inactive, true: colors.primary }}
          thumbColor={colors.switchThumb}
          style={styles.switch}
          onValueChange={onChange}
        />
      }
    />
  );
}

// On iOS a Switch aligns itself to the top of its row.
const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
