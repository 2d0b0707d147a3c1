import type { RosterEntry } from '@sidefoot/api-contract';
import { Avatar } from '@ui/shared/components/Avatar';
import { Icon } from '@ui/shared/components/Icon';
import { avatarSizes, createThemedStyles, radii } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function RosterAvatar({ player }: { player: RosterEntry }): ReactNode {
  const styles = useStyles();
  if (player.visibility !== 'anonymous') {
    return <Avatar player={player} />;
  }
  return (
    <View style={styles.anonymous}>
      <Icon name="account-outline" color="textSecondary" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  anonymous: {
    width: avatarSizes.medium,
    height: avatarSizes.medium,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
}));
