import type { ReactNode } from 'react';
import { View } from 'react-native';

import { avatarSizes, createThemedStyles, radii } from '../theme';
import { Icon } from './Icon';

export function GroupAvatar(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.avatar}>
      <Icon name="account-group" size="large" color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    width: avatarSizes.medium,
    height: avatarSizes.medium,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
}));
