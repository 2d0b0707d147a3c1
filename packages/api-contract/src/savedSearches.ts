import { z } from 'zod';

import { citySchema } from './cities';
import { cityIdSchema, createIntegerSchema, skillLevelSchema, weekdaySchema } from './common';
import { RADIUS_KM } from './constants';

function toSortedSet<Value extends number>(values: Value[]): Value[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

export const savedSearchBodySchema = z.object({
  cityId: cityIdSchema,
  radiusKm: createIntegerSchema(RADIUS_KM),
  /** Empty for every level. */
  levels: z.array(skillLevelSchema).overwrite(toSortedSet),
  /** Weekdays at the venue. Empty for every day. */
  weekdays: z.array(weekdaySchema).overwrite(toSortedSet),
  alertOn: z.boolean(),
});
export type SavedSearchBody = z.infer<typeof savedSearchBodySchema>;

export const searchAlertBodySchema = savedSearchBodySchema.pick({ alertOn: true });

export const savedSearchSchema = savedSearchBodySchema.extend({
  id: z.string(),
  userId: z.string(),
  city: citySchema,
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const savedSearchListSchema = z.object({ items: z.array(savedSearchSchema) });
export type SavedSearchList = z.infer<typeof savedSearchListSchema>;
