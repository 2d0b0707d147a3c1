import { useNavigation } from '@react-navigation/native';
import type { RosterEntry } from '@sidefoot/api-contract';
import { Touchable } from '@ui/shared/components/Touchable';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface ProfileLinkProps extends Pick<ViewProps, 'style' | 'children'> {
  player: RosterEntry;
}

/** Opens the player's profile. An anonymous player has none. */
export function ProfileLink({ player, ...viewProps }: ProfileLinkProps): ReactNode {
  const navigation = useNavigation();
  if (player.visibility === 'anonymous') {
    return <View accessible {...viewProps} />;
  }
  return (
    <Touchable
      {...viewProps}
      onPress={() => navigation.navigate('PlayerProfile', { userId: player.userId })}
    />
  );
}
