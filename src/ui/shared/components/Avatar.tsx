import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProtectedImage } from '../media/ProtectedImage';
import { AVATAR_COLORS, avatarSizes, radii } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TEXT_VARIANTS = { small: 'badge', medium: 'tab', large: 'title' } as const;

interface AvatarProps {
  player: { userId: string; displayName: string; photoUrl: string | null };
  size?: keyof typeof avatarSizes;
}

function getInitials(displayName: string): string {
  // Destructuring reads a whole code point; an index would split a surrogate pair.
  return displayName
    .split(' ', 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

function getAvatarColor(userId: string): string | undefined {
  return AVATAR_COLORS[parseInt(userId.slice(0, 8), 16) % AVATAR_COLORS.length];
}

export function Avatar({ player, size = 'medium' }: AvatarProps): ReactNode {
  const diameter = avatarSizes[size];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: getAvatarColor(player.userId) },
      ]}
    >
      <AppText variant={TEXT_VARIANTS[size]} color="onAvatar" allowFontScaling={false}>
        {getInitials(player.displayName)}
      </AppText>
      {player.displayName.trim() === '' && (
        <Icon name="account-outline" size="illustration" color="onAvatar" />
      )}
      {player.photoUrl !== null && <ProtectedImage path={player.photoUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    flexDirection: 'row',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
