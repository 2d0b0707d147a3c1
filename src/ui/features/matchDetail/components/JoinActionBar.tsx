import type { ApiClient } from '@data/api/ApiClient';
import { hasErrorCode } from '@data/api/errors';
import { joinMatch } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import { getAllowance } from '@domain/membership';
import { useNavigation } from '@react-navigation/native';
import type { Match, Membership } from '@sidefoot/api-contract';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Button } from '@ui/shared/components/Button';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { describeAllowance } from '@ui/shared/membership/describeAllowance';
import { useMembershipQuery } from '@ui/shared/membership/useMembershipQuery';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JoinState } from '../actionState';

function describeJoin(state: JoinState, membership: Membership | undefined, t: TFunction): string {
  const stateHint = t(`matchDetail.hints.${state}`);
  if (membership?.plan !== 'free') {
    return stateHint;
  }
  const allowanceHint = describeAllowance(membership, 'join', t);
  return state === 'join' ? allowanceHint : `${stateHint}\n${allowanceHint}`;
}

export function JoinActionBar({ match, state }: { match: Match; state: JoinState }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const askConfirmation = useConfirm();
  const { data: membership, isLoading: isMembershipLoading } = useMembershipQuery();

  // The request is sent even at the displayed limit, because only the server decides.
  async function joinOrOpenUpsell(api: ApiClient): Promise<void> {
    try {
      await joinMatch(api, match.id);
    } catch (error) {
      if (!hasErrorCode(error, 'join_limit_reached')) {
        throw error;
      }
      navigation.navigate('Membership', { upsell: { action: 'join', matchTitle: match.title } });
    }
  }
  const joinMutation = useApiMutation(queryKeys.allMatches, joinOrOpenUpsell);

  function startJoin(): void {
    if (membership && getAllowance(membership, 'join').remainingCount === 1) {
      askConfirmation({
        title: t('membership.lastJoin.title'),
        message: t('membership.lastJoin.message', { time: formatInstant(membership.resetsAt) }),
        confirmLabel: t('membership.lastJoin.confirm'),
        cancelLabel: t('membership.lastJoin.cancel'),
        onConfirm: joinMutation.mutate,
      });
    } else {
      joinMutation.mutate();
    }
  }

  return (
    <ActionBar hint={isOnline ? describeJoin(state, membership, t) : t('matchDetail.offlineHint')}>
      <Button
        label={t(`matchDetail.actions.${state}`)}
        isLoading={joinMutation.isPending || isMembershipLoading}
        requiresNetwork
        onPress={startJoin}
      />
    </ActionBar>
  );
}
