import { splitLocalTime } from '@domain/dates';
import type { MatchDetail } from '@sidefoot/api-contract';
import { HeroScrollView } from '@ui/shared/components/HeroScrollView';
import { Notice } from '@ui/shared/components/Notice';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useNow } from '@ui/shared/hooks/useNow';
import type { ColorName } from '@ui/shared/theme';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';

import { getActionState } from '../actionState';
import { usePushPermissionPrompt } from '../hooks/usePushPermissionPrompt';
import { AttendanceLink } from './AttendanceLink';
import { MatchActionBar } from './MatchActionBar';
import { MatchFactsCard } from './MatchFactsCard';
import { MatchHeaderActions } from './MatchHeaderActions';
import { MatchHeadline } from './MatchHeadline';
import { NotesCard } from './NotesCard';
import { RosterCard } from './RosterCard';
import {
  ConfirmedSection,
  RemovedSection,
  RequestsSection,
  WaitlistSection,
} from './RosterSections';
import { VenueCard } from './VenueCard';

function Roster({ match, canManage }: { match: MatchDetail; canManage: boolean }): ReactNode {
  const { t } = useTranslation();
  // A match that came from a cached list has no roster.
  if (match.roster.length === 0) {
    return <Notice message={t('matchDetail.roster.unavailable')} />;
  }
  return (
    <>
      {canManage && <RequestsSection match={match} />}
      {canManage ? <ConfirmedSection match={match} /> : <RosterCard match={match} />}
      <WaitlistSection match={match} canManage={canManage} />
      {canManage && <RemovedSection match={match} />}
    </>
  );
}

interface MatchDetailContentProps extends Pick<ScrollViewProps, 'refreshControl'> {
  match: MatchDetail;
  savedAtMs: number;
}

export function MatchDetailContent({
  match,
  savedAtMs,
  refreshControl,
}: MatchDetailContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { date, time } = splitLocalTime(match.startLocal);
  const viewerId = useCurrentUser().id;
  const actionState = getActionState(match, viewerId, useNow());
  const hasAttendance = match.organizerId === viewerId && actionState !== 'cancelled';
  const canManage = actionState === 'organizer';
  usePushPermissionPrompt(match);

  const renderHeaderActions = useCallback(
    (color: ColorName) => <MatchHeaderActions match={match} canManage={canManage} color={color} />,
    [match, canManage],
  );

  return (
    <>
      <HeroScrollView
        title={match.title}
        subtitle={`${formatDate(date)} · ${formatTime(time)}`}
        hero={<MatchHeadline match={match} />}
        renderHeaderActions={renderHeaderActions}
        refreshControl={refreshControl}
      >
        <OfflineBanner savedAtMs={savedAtMs} />
        <MatchFactsCard match={match} />
        {match.hidden && (
          <Notice tone="warning" icon="eye-off-outline" message={t('matchDetail.hiddenNotice')} />
        )}
        {/* From the start time on, attendance is the organizer's next task. */}
        {hasAttendance && !canManage && <AttendanceLink match={match} />}
        <VenueCard match={match} />
        <Roster match={match} canManage={canManage} />
        {canManage && <AttendanceLink match={match} />}
        <NotesCard notes={match.notes} />
      </HeroScrollView>
      <MatchActionBar match={match} state={actionState} />
    </>
  );
}
