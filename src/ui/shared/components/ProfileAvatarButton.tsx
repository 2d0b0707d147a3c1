import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../theme';
import { Avatar } from './Avatar';
import { Touchable } from './Touchable';

/** An avatar that opens the player's profile. */
export function ProfileAvatarButton({ player, size }: ComponentProps<typeof Avatar>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('chat.viewProfileOf', { name: player.displayName })}
      hitSlop={spacing.sm}
      onPress={() => navigation.navigate('PlayerProfile', { userId: player.userId })}
    >
      <Avatar player={player} size={size} />
    </Touchable>
  );
}
