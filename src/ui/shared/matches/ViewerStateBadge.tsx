import type { Match } from '@sidefoot/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../components/Badge';
import { useAccount } from '../context/AccountContext';

/** The signed-in user's relation to the match. Renders nothing when there is none. */
export function ViewerStateBadge({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const isOrganizer = useAccount().userId === match.organizerId;

  if (match.status === 'cancelled') {
    return <Badge tone="danger" icon="cancel" label={t('matchCard.states.cancelled')} />;
  }
  if (match.status === 'completed') {
    return isOrganizer ? (
      <Badge icon="whistle" label={t('matchCard.states.organized')} />
    ) : (
      <Badge icon="flag-checkered" label={t('matchCard.states.completed')} />
    );
  }
  if (isOrganizer) {
    return (
      <>
        <Badge tone="primary" icon="whistle" label={t('matchCard.states.organizing')} />
        {match.pendingRequestCount > 0 && (
          <Badge
            tone="warning"
            icon="account-plus-outline"
            label={t('myMatches.requestCount', { count: match.pendingRequestCount })}
          />
        )}
      </>
    );
  }
  switch (match.viewerState) {
    case 'confirmed':
      return <Badge tone="success" icon="check" label={t('matchCard.states.confirmed')} />;
    case 'waitlisted':
      return (
        <Badge
          tone="warning"
          icon="timer-sand"
          label={t('matchCard.states.waitlisted', { position: match.viewerWaitlistPosition ?? '' })}
        />
      );
    case 'requested':
      return <Badge icon="clock-outline" label={t('matchCard.states.requested')} />;
    case 'removed':
      return <Badge tone="danger" icon="close" label={t('matchCard.states.removed')} />;
    default:
      return null;
  }
}
