import { joinMatch } from '@data/endpoints/matches';
import type { Match } from '@sidefoot/api-contract';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Button } from '@ui/shared/components/Button';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JoinState } from '../actionState';
import { useMatchMutation } from '../hooks/useMatchMutation';

export function JoinActionBar({ match, state }: { match: Match; state: JoinState }): ReactNode {
  const { t } = useTranslation();
  const joinMutation = useMatchMutation(api => joinMatch(api, match.id));
  return (
    <ActionBar hint={t(`matchDetail.hints.${state}`)}>
      <Button
        label={t(`matchDetail.actions.${state}`)}
        isLoading={joinMutation.isPending}
        requiresNetwork
        onPress={joinMutation.mutate}
      />
    </ActionBar>
  );
}
