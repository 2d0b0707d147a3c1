import type { MatchDetail } from '@sidefoot/api-contract';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Notice } from '@ui/shared/components/Notice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActionState } from '../actionState';
import { JoinActionBar } from './JoinActionBar';
import { LeaveActionBar } from './LeaveActionBar';
import { OpenChatButton } from './OpenChatButton';
import { OrganizerActionBar } from './OrganizerActionBar';

const NOTICE_STYLES = {
  removed: { tone: 'danger', icon: 'close' },
  started: { tone: 'neutral', icon: 'clock-outline' },
  completed: { tone: 'neutral', icon: 'flag-checkered' },
  cancelled: { tone: 'danger', icon: 'cancel' },
} as const;

export function MatchActionBar({
  match,
  state,
}: {
  match: MatchDetail;
  state: ActionState;
}): ReactNode {
  const { t } = useTranslation();
  switch (state) {
    case 'join':
    case 'request':
    case 'joinWaitlist':
      return <JoinActionBar match={match} state={state} />;
    case 'confirmed':
    case 'waitlisted':
    case 'requested':
      return <LeaveActionBar match={match} state={state} />;
    case 'organizer':
      return <OrganizerActionBar match={match} />;
    default:
      return (
        <ActionBar>
          <Notice {...NOTICE_STYLES[state]} message={t(`matchDetail.hints.${state}`)} />
          {match.viewerState === 'confirmed' && <OpenChatButton match={match} />}
        </ActionBar>
      );
  }
}
