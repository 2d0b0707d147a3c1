import { addCalendarDays, toCalendarDate, toZonedDate } from '@domain/dates';
import type { City } from '@sidefoot/api-contract';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';

import type { MatchFormValues } from '../matchFormValues';

/** A match tomorrow evening in the city, at the user's level. */
export function useDefaultValues(city: City): Omit<MatchFormValues, 'venue'> {
  const { clock } = useServices();
  const { skillLevel } = useCurrentUser();
  const today = toCalendarDate(toZonedDate(clock.now(), city.utcOffsetMinutes));
  return {
    title: '',
    date: addCalendarDays(today, 1),
    time: '19:00',
    durationMin: 90,
    capacity: 10,
    skillLevel,
    autoConfirm: true,
    notes: '',
    feeNote: '',
    repeatWeeks: null,
  };
}
