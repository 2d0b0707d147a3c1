import type { Match } from '@sidefoot/api-contract';

import { splitLocalTime, type CalendarDate } from './dates';

export interface DayRow {
  type: 'day';
  key: string;
  date: CalendarDate;
  /** The offset at the venue of the day's first match, which decides what "today" is. */
  utcOffsetMinutes: number;
  matchCount: number;
}

export type MatchListRow = DayRow | { type: 'match'; key: string; match: Match };

/** Inserts a heading wherever the venue's calendar day changes. */
export function buildMatchListRows(matches: Match[]): MatchListRow[] {
  const rows: MatchListRow[] = [];
  let dayRow: DayRow | undefined;
  for (const match of matches) {
    const { date } = splitLocalTime(match.startLocal);
    if (dayRow?.date !== date) {
      dayRow = {
        type: 'day',
        key: `day:${match.id}`,
        date,
        utcOffsetMinutes: match.utcOffsetMinutes,
        matchCount: 0,
      };
      rows.push(dayRow);
    }
    dayRow.matchCount += 1;
    rows.push({ type: 'match', key: match.id, match });
  }
  return rows;
}
