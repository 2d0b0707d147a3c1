import { leaveMatch } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import type { Match } from '@sidefoot/api-contract';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Button } from '@ui/shared/components/Button';
import { ButtonRow } from '@ui/shared/components/ButtonRow';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { Notice } from '@ui/shared/components/Notice';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveState } from '../actionState';
import { OpenChatButton } from './OpenChatButton';

const NOTICE_STYLES = {
  confirmed: { tone: 'success', icon: 'check' },
  waitlisted: { tone: 'warning', icon: 'timer-sand' },
  requested: { tone: 'neutral', icon: 'clock-outline' },
} as const;

export function LeaveActionBar({ match, state }: { match: Match; state: LeaveState }): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const isOnline = useIsOnline();
  const leaveMutation = useApiMutation(queryKeys.allMatches, api => leaveMatch(api, match.id));

  function confirmLeaving(): void {
    askConfirmation({
      title: t('matchDetail.leave.title', { title: match.title }),
      message: t('matchDetail.leave.message'),
      confirmLabel: t('matchDetail.leave.confirm'),
      cancelLabel: t('matchDetail.leave.cancel'),
      isDestructive: true,
      onConfirm: leaveMutation.mutate,
    });
  }

  return (
    <ActionBar hint={isOnline ? undefined : t('matchDetail.offlineHint')}>
      <Notice
        {...NOTICE_STYLES[state]}
        message={t(`matchDetail.hints.${state}`, { position: match.viewerWaitlistPosition ?? '' })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(`matchDetail.actions.${state}`)}
          isLoading={leaveMutation.isPending}
          requiresNetwork
          onPress={confirmLeaving}
        />
        {state === 'confirmed' && <OpenChatButton match={match} />}
      </ButtonRow>
    </ActionBar>
  );
}
