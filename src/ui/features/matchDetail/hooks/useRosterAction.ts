import { sendRosterAction, type RosterAction } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import type { MatchDetail, RosterEntry } from '@sidefoot/api-contract';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useTranslation } from 'react-i18next';

interface RosterActionControl {
  /** A removal and a handover ask first. */
  startAction: (action: RosterAction, player: RosterEntry) => void;
  pendingAction: RosterAction | undefined;
}

export function useRosterAction(match: MatchDetail): RosterActionControl {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const mutation = useApiMutation(
    queryKeys.allMatches,
    (api, input: { action: RosterAction; userId: string }) =>
      sendRosterAction(api, match.id, input.userId, input.action),
  );

  function describeRemoval(player: RosterEntry): string {
    const nextPlayer = match.roster.find(entry => entry.state === 'waitlisted');
    return player.state === 'confirmed' && nextPlayer
      ? t('matchDetail.remove.messageWithPromotion', { name: nextPlayer.displayName })
      : t('matchDetail.remove.message');
  }

  function startAction(action: RosterAction, player: RosterEntry): void {
    const name = player.displayName;
    const sendAction = (): void => mutation.mutate({ action, userId: player.userId });
    if (action === 'remove') {
      const kind = player.state === 'requested' ? 'decline' : 'remove';
      askConfirmation({
        title: t(`matchDetail.${kind}.title`, { name }),
        message: describeRemoval(player),
        confirmLabel: t(`matchDetail.${kind}.confirm`),
        isDestructive: true,
        onConfirm: sendAction,
      });
    } else if (action === 'hand-over') {
      askConfirmation({
        title: t('matchDetail.handOver.title', { name }),
        message: t('matchDetail.handOver.message'),
        confirmLabel: t('matchDetail.handOver.confirm'),
        isDestructive: true,
        onConfirm: sendAction,
      });
    } else {
      sendAction();
    }
  }

  return { startAction, pendingAction: mutation.isPending ? mutation.variables.action : undefined };
}
