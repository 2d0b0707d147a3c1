import type { Author } from '@sidefoot/api-contract';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { ListRow } from './ListRow';
import { ProfileAvatarButton } from './ProfileAvatarButton';

/** A player with one button that sends a request. */
export function PlayerActionRow({
  player,
  ...buttonProps
}: ButtonProps & { player: Author }): ReactNode {
  return (
    <ListRow
      leading={<ProfileAvatarButton player={player} />}
      title={player.displayName}
      trailing={<Button variant="secondary" isCompact requiresNetwork {...buttonProps} />}
    />
  );
}
