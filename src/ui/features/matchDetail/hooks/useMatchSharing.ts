import { getMatchCalendarUrl } from '@data/endpoints/matches';
import { splitLocalTime } from '@domain/dates';
import type { Match } from '@sidefoot/api-contract';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useShowError } from '@ui/shared/hooks/useShowError';
import { getWebLink } from '@ui/shared/navigation/deepLinks';
import { useTranslation } from 'react-i18next';
import { Linking, Share } from 'react-native';

export function useMatchSharing(match: Match): {
  shareMatch: () => void;
  addToCalendar: () => void;
} {
  const { t } = useTranslation();
  const { api, apiUrl } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const showError = useShowError();

  return {
    shareMatch() {
      const { date, time } = splitLocalTime(match.startLocal);
      // The link is part of the message because Android ignores Share's url.
      const message = t('matchDetail.shareMessage', {
        title: match.title,
        date: formatDate(date),
        time: formatTime(time),
        venue: match.venue.name,
        url: getWebLink(`/matches/${match.id}`, apiUrl),
      });
      Share.share({ title: match.title, message }).catch(showError);
    },
    addToCalendar() {
      Linking.openURL(getMatchCalendarUrl(api, match.id)).catch(showError);
    },
  };
}
