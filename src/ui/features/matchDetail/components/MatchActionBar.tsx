import type { Match } from '@sidefoot/api-contract';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Notice } from '@ui/shared/components/Notice';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useNow } from '@ui/shared/hooks/useNow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getActionState } from '../actionState';
import { JoinActionBar } from './JoinActionBar';
import { LeaveActionBar } from './LeaveActionBar';

const NOTICE_STYLES = {
  organizer: { tone: 'success', icon: 'whistle' },
  removed: { tone: 'danger', icon: 'close' },
  started: { tone: 'neutral', icon: 'clock-outline' },
  completed: { tone: 'neutral', icon: 'flag-checkered' },
  cancelled: { tone: 'danger', icon: 'cancel' },
} as const;

export function MatchActionBar({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const state = getActionState(match, useCurrentUser().id, useNow());
  switch (state) {
    case 'join':
    case 'request':
    case 'joinWaitlist':
      return <JoinActionBar match={match} state={state} />;
    case 'confirmed':
    case 'waitlisted':
    case 'requested':
      return <LeaveActionBar match={match} state={state} />;
    default:
      return (
        <ActionBar>
          <Notice {...NOTICE_STYLES[state]} message={t(`matchDetail.hints.${state}`)} />
        </ActionBar>
      );
  }
}
