import { z } from 'zod';

import { cityIdSchema, latitudeSchema, longitudeSchema, searchQuerySchema } from './common';

export const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Empty for a city that belongs to no region. */
  region: z.string(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  timeZone: z.string(),
  /** The zone's name for users, such as "Pacific Time". */
  timeZoneLabel: z.string(),
  /** The offset of timeZone at the time of the response. */
  utcOffsetMinutes: z.number(),
});
export type City = z.infer<typeof citySchema>;

export const cityResultSchema = citySchema.extend({ upcomingMatchCount: z.number() });
export type CityResult = z.infer<typeof cityResultSchema>;

export const cityResultListSchema = z.object({ items: z.array(cityResultSchema) });
export type CityResultList = z.infer<typeof cityResultListSchema>;

export const citySearchQuerySchema = z.object({ q: searchQuerySchema });
export const cityParamsSchema = z.object({ id: cityIdSchema });
export const nearestCityBodySchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
