import { z } from 'zod';

import {
  calendarDateSchema,
  cityIdSchema,
  pageQuerySchema,
  skillLevelSchema,
  weekdaySchema,
} from './common';
import { DEFAULT_RADIUS_KM, RADIUS_KM } from './constants';
import { matchSchema } from './matches';

const numberListSchema = z
  .string()
  .max(20)
  .transform(list => list.split(',').map(Number));

export const matchSearchSchema = z.object({
  cityId: cityIdSchema,
  radiusKm: z.coerce.number().min(RADIUS_KM.min).max(RADIUS_KM.max).default(DEFAULT_RADIUS_KM),
  /** Inclusive calendar days at the venue. */
  dateFrom: calendarDateSchema.optional(),
  dateTo: calendarDateSchema.optional(),
  levels: numberListSchema.pipe(z.array(skillLevelSchema)).optional(),
  /** Weekdays at the venue. */
  weekdays: numberListSchema.pipe(z.array(weekdaySchema)).optional(),
  hasSpots: z.stringbool().default(false),
});
export type MatchSearch = z.infer<typeof matchSearchSchema>;

export const discoverQuerySchema = matchSearchSchema.extend(pageQuerySchema.shape);
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;

export const matchMapSchema = z.object({
  items: z.array(matchSchema),
  /** True when the search has more than MAX_MAP_MATCHES matches. */
  isTruncated: z.boolean(),
});
export type MatchMap = z.infer<typeof matchMapSchema>;
