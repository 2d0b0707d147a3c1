import { z } from 'zod';

import { positionSchema } from './common';
import { ATTENDANCE_MARKS } from './constants';

export const insightsSchema = z.object({
  /** INSIGHTS_MONTH_COUNT months as YYYY-MM, ending with the current one. The other fields cover all time. */
  months: z.array(z.object({ month: z.string(), matchCount: z.number() })),
  attendanceCounts: z.record(z.enum(ATTENDANCE_MARKS), z.number()),
  /** From 0 to 1. Null until an organizer has marked the user. */
  attendanceRate: z.number().nullable(),
  /** Most played first. */
  positions: z.array(z.object({ position: positionSchema, matchCount: z.number() })),
});
export type Insights = z.infer<typeof insightsSchema>;
