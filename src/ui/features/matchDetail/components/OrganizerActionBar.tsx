import type { MatchDetail } from '@sidefoot/api-contract';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Button } from '@ui/shared/components/Button';
import { ButtonRow } from '@ui/shared/components/ButtonRow';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchSharing } from '../hooks/useMatchSharing';
import { OpenChatButton } from './OpenChatButton';

export function OrganizerActionBar({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const { shareMatch } = useMatchSharing(match);
  const hint = useIsOnline()
    ? t('matchDetail.organizerHint', { count: match.pendingRequestCount })
    : t('matchDetail.offlineHint');
  return (
    <ActionBar hint={hint}>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('matchDetail.invite')}
          isDisabled={match.hidden}
          onPress={shareMatch}
        />
        <OpenChatButton match={match} />
      </ButtonRow>
    </ActionBar>
  );
}
