import { toCalendarDate, toZonedDate } from '@domain/dates';
import type { Match } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Column } from '@ui/shared/components/Stack';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function MatchHeadline({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const { formatDate, formatTime, formatInstant } = useFormatters();
  const start = toZonedDate(match.startUtc, match.utcOffsetMinutes);
  const isViewerInOtherZone =
    deviceLocale.getUtcOffsetMinutes(new Date(match.startUtc)) !== match.utcOffsetMinutes;

  return (
    <Column gap="xxs">
      <AppText role="heading" variant="title" color="onHero">
        {match.title}
      </AppText>
      <AppText variant="bodyStrong" color="onHero">
        {`${formatDate(toCalendarDate(start))} · ${formatTime(start)} – ${formatTime(addMinutes(start, match.durationMin))}`}
      </AppText>
      <AppText variant="label" color="onHeroSecondary">
        {t('matchDetail.venueTime', { zone: match.venue.timeZoneLabel })}
      </AppText>
      {isViewerInOtherZone && (
        <AppText variant="label" color="onHeroSecondary">
          {t('matchDetail.viewerTime', { time: formatInstant(match.startUtc) })}
        </AppText>
      )}
    </Column>
  );
}
