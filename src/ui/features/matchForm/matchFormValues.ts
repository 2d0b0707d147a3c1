import {
  getWeekday,
  parseCalendarDate,
  splitLocalTime,
  type CalendarDate,
  type TimeOfDay,
} from '@domain/dates';
import type {
  CreateMatchBody,
  EditMatchBody,
  Match,
  SkillLevel,
  Template,
  TemplateBody,
  Venue,
} from '@sidefoot/api-contract';
import { i18n } from '@ui/shared/i18n';
import { format } from 'date-fns/format';

export interface MatchFormValues {
  /** Empty to use the suggested title. */
  title: string;
  venue: Venue;
  date: CalendarDate;
  time: TimeOfDay;
  durationMin: number;
  capacity: number;
  skillLevel: SkillLevel;
  autoConfirm: boolean;
  notes: string;
  feeNote: string;
  /** Null for a match that does not repeat. */
  repeatWeeks: number | null;
}

export const FORM_FIELDS_BY_REQUEST_FIELD = { venueId: 'venue', startLocal: 'time' } as const;

const MAX_TEAM_SIZE = 11;

function getDayPeriod(time: TimeOfDay): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '17:00' ? 'afternoon' : 'evening';
}

/** For example "Saturday Morning 5v5". */
export function suggestTitle({
  date,
  time,
  capacity,
}: Pick<MatchFormValues, 'date' | 'time' | 'capacity'>): string {
  return i18n.t('matchForm.suggestedTitle', {
    weekday: format(parseCalendarDate(date), 'EEEE'),
    dayPeriod: i18n.t(`matchForm.dayPeriods.${getDayPeriod(time)}`),
    teamSize: Math.min(MAX_TEAM_SIZE, Math.floor(capacity / 2)),
  });
}

/** The request fields that a match and a template have in common. */
function getCommonFields(values: MatchFormValues): Omit<TemplateBody, 'weekday' | 'localTime'> {
  const { durationMin, capacity, skillLevel, autoConfirm } = values;
  return {
    title: values.title.trim() || suggestTitle(values),
    venueId: values.venue.id,
    durationMin,
    capacity,
    skillLevel,
    autoConfirm,
    notes: values.notes.trim(),
    feeNote: values.feeNote.trim(),
  };
}

export function toMatchBody(values: MatchFormValues): CreateMatchBody {
  return {
    ...getCommonFields(values),
    startLocal: `${values.date}T${values.time}`,
    repeatWeeks: values.repeatWeeks ?? undefined,
  };
}

export function toTemplateBody(values: MatchFormValues): TemplateBody {
  return { ...getCommonFields(values), weekday: getWeekday(values.date), localTime: values.time };
}

export function toFormValues(match: Match | (Template & { startLocal: string })): MatchFormValues {
  const { title, venue, durationMin, capacity, skillLevel, autoConfirm, notes } = match;
  return {
    title,
    venue,
    ...splitLocalTime(match.startLocal),
    durationMin,
    capacity,
    skillLevel,
    autoConfirm,
    notes,
    feeNote: match.feeNote ?? '',
    repeatWeeks: null,
  };
}

/** The form of the template's next match. */
export function getTemplateValues(template: Template): MatchFormValues {
  return toFormValues({ ...template, startLocal: `${template.nextDate}T${template.localTime}` });
}

export function hasSameTemplateBody(first: MatchFormValues, second: MatchFormValues): boolean {
  return JSON.stringify(toTemplateBody(first)) === JSON.stringify(toTemplateBody(second));
}

/** Omits the unchanged fields, so that saving cannot undo an edit from another device. */
export function getMatchChanges(match: Match, values: MatchFormValues): EditMatchBody {
  const originalBody: Record<string, unknown> = toMatchBody(toFormValues(match));
  return Object.fromEntries(
    Object.entries(toMatchBody(values)).filter(([field, value]) => value !== originalBody[field]),
  );
}
