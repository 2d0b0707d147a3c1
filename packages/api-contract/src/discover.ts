import { z } from 'zod';

import { calendarDateSchema, cityIdSchema, pageQuerySchema, skillLevelSchema } from './common';
import { DEFAULT_RADIUS_KM, RADIUS_KM } from './constants';

export const discoverQuerySchema = pageQuerySchema.extend({
  cityId: cityIdSchema,
  radiusKm: z.coerce.number().min(RADIUS_KM.min).max(RADIUS_KM.max).default(DEFAULT_RADIUS_KM),
  dateFrom: calendarDateSchema.optional(),
  dateTo: calendarDateSchema.optional(),
  levels: z
    .string()
    .max(20)
    .transform(levels => levels.split(',').map(Number))
    .pipe(z.array(skillLevelSchema))
    .optional(),
  hasSpots: z.stringbool().default(false),
});
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;
