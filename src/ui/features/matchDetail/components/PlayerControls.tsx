// The organizer's controls for one roster entry.
import type { MatchDetail, RosterEntry } from '@sidefoot/api-contract';
import { Button } from '@ui/shared/components/Button';
import { IconButton } from '@ui/shared/components/IconButton';
import { ActionSheet, type SheetAction } from '@ui/shared/components/ActionSheet';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canTakeOver } from '../actionState';
import { useRosterAction } from '../hooks/useRosterAction';

interface PlayerControlProps {
  match: MatchDetail;
  player: RosterEntry;
}

export function RequestButtons({ match, player }: PlayerControlProps): ReactNode {
  const { t } = useTranslation();
  const { startAction, pendingAction } = useRosterAction(match);
  const name = player.displayName;
  return (
    <>
      <Button
        isCompact
        requiresNetwork
        variant="secondary"
        label={t('matchDetail.controls.decline')}
        accessibilityLabel={t('matchDetail.controls.declineLabel', { name })}
        isLoading={pendingAction === 'remove'}
        isDisabled={pendingAction === 'confirm'}
        onPress={() => startAction('remove', player)}
      />
      <Button
        isCompact
        requiresNetwork
        label={t('matchDetail.controls.confirm')}
        accessibilityLabel={t('matchDetail.controls.confirmLabel', { name })}
        isLoading={pendingAction === 'confirm'}
        isDisabled={pendingAction === 'remove'}
        onPress={() => startAction('confirm', player)}
      />
    </>
  );
}

export function ReinstateButton({ match, player }: PlayerControlProps): ReactNode {
  const { t } = useTranslation();
  const { startAction, pendingAction } = useRosterAction(match);
  return (
    <Button
      isCompact
      requiresNetwork
      variant="secondary"
      label={t('matchDetail.controls.reinstate')}
      accessibilityLabel={t('matchDetail.controls.reinstateLabel', { name: player.displayName })}
      isLoading={pendingAction !== undefined}
      onPress={() => startAction('reinstate', player)}
    />
  );
}

export function PlayerMenuButton({ match, player }: PlayerControlProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { startAction, pendingAction } = useRosterAction(match);
  const [isOpen, setIsOpen] = useState(false);

  const handoverAction: SheetAction = {
    icon: 'whistle',
    title: t('matchDetail.controls.handOver'),
    onPress: () => startAction('hand-over', player),
  };
  const removalAction: SheetAction = {
    icon: 'account-remove-outline',
    title: t('matchDetail.controls.remove'),
    isDestructive: true,
    onPress: () => startAction('remove', player),
  };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color="textSecondary"
        label={t('matchDetail.controls.menuLabel', { name: player.displayName })}
        isLoading={pendingAction !== undefined}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={player.displayName}
        actions={canTakeOver(match, player) ? [handoverAction, removalAction] : [removalAction]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
