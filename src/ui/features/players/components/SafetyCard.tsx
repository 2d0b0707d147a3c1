import type { Player } from '@sidefoot/api-contract';
import { CardGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useBlockActions } from '@ui/shared/safety/useBlockActions';
import { useSafetyActions } from '@ui/shared/safety/useSafetyActions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SafetyCard({
  player: { id, displayName, photoUrl, isBlocked },
}: {
  player: Player;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listSafetyActions = useSafetyActions();
  const { confirmBlockChange } = useBlockActions();
  const player = { userId: id, displayName, photoUrl };
  const actions = listSafetyActions({
    target: { targetType: 'user', targetId: id },
    author: isBlocked ? undefined : player,
  });

  return (
    <CardGroup>
      {actions.map(action => (
        <ListRow key={action.title} {...action} />
      ))}
      {isBlocked && (
        <ListRow
          icon="account-check-outline"
          title={t('safety.unblock.action', { name: displayName })}
          isDisabled={!isOnline}
          onPress={() => confirmBlockChange({ action: 'unblock', player })}
        />
      )}
    </CardGroup>
  );
}
