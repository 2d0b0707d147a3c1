import { useNavigation } from '@react-navigation/native';
import type { MatchDetail } from '@sidefoot/api-contract';
import { IconButton } from '@ui/shared/components/IconButton';
import { ActionSheet, type SheetAction } from '@ui/shared/components/ActionSheet';
import { Row } from '@ui/shared/components/Stack';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useSafetyActions } from '@ui/shared/safety/useSafetyActions';
import type { ColorName } from '@ui/shared/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canTakeOver } from '../actionState';
import { useDeleteMatch } from '../hooks/useDeleteMatch';
import { useMatchSharing } from '../hooks/useMatchSharing';
import { useRosterAction } from '../hooks/useRosterAction';
import { RosterAvatar } from './RosterAvatar';

interface MatchHeaderActionsProps {
  match: MatchDetail;
  canManage: boolean;
  color: ColorName;
}

export function MatchHeaderActions({
  match,
  canManage,
  color,
}: MatchHeaderActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const listSafetyActions = useSafetyActions();
  const { shareMatch, addToCalendar } = useMatchSharing(match);
  const { confirmDeletion, isDeleting } = useDeleteMatch(match);
  const { startAction, pendingAction } = useRosterAction(match);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);

  const handoverActions = match.roster
    .filter(player => canTakeOver(match, player))
    .map(player => ({
      title: player.displayName,
      leading: <RosterAvatar player={player} />,
      onPress: () => startAction('hand-over', player),
    }));
  const menuActions: SheetAction[] = [
    {
      icon: 'share-variant-outline',
      title: t('matchDetail.menu.share'),
      isDisabled: match.hidden,
      onPress: shareMatch,
    },
    {
      icon: 'calendar-plus',
      title: t('matchDetail.menu.calendar'),
      isDisabled: !isOnline || match.hidden || match.status === 'cancelled',
      onPress: addToCalendar,
    },
  ];
  if (canManage) {
    menuActions.push(
      {
        icon: 'whistle',
        title: t('matchDetail.menu.handOver'),
        subtitle: handoverActions.length === 0 ? t('matchDetail.menu.handOverHint') : undefined,
        isDisabled: !isOnline || handoverActions.length === 0,
        onPress: () => setIsHandoverOpen(true),
      },
      {
        icon: 'trash-can-outline',
        title: t('matchDetail.menu.delete'),
        isDestructive: true,
        isDisabled: !isOnline,
        onPress: confirmDeletion,
      },
    );
  }

  const safetyActions = listSafetyActions({
    target: { targetType: 'match', targetId: match.id },
    author: match.roster.find(
      player => player.userId === match.organizerId && player.visibility === 'visible',
    ),
    closesScreenOnBlock: match.viewerState === null || match.viewerState === 'removed',
  });

  return (
    <Row gap="xxs">
      {canManage ? (
        <IconButton
          icon="pencil-outline"
          label={t('matchForm.editTitle')}
          color={color}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('EditMatch', { match })}
        />
      ) : (
        <IconButton
          icon="share-variant-outline"
          label={t('matchDetail.menu.share')}
          color={color}
          isDisabled={match.hidden}
          onPress={shareMatch}
        />
      )}
      <IconButton
        icon="dots-horizontal"
        label={t('matchDetail.menu.label')}
        color={color}
        isLoading={isDeleting || pendingAction !== undefined}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={match.title}
        actions={[...menuActions, ...safetyActions]}
        onClose={() => setIsMenuOpen(false)}
      />
      <ActionSheet
        isOpen={isHandoverOpen}
        title={t('matchDetail.handOver.pickerTitle')}
        actions={handoverActions}
        onClose={() => setIsHandoverOpen(false)}
      />
    </Row>
  );
}
