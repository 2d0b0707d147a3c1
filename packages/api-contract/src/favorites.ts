import { z } from 'zod';

import { matchSchema } from './matches';
import { venueSchema } from './venues';

const nextMatchSchema = matchSchema.pick({
  id: true,
  venueId: true,
  title: true,
  startLocal: true,
  capacity: true,
  confirmedCount: true,
});
export type NextMatch = z.infer<typeof nextMatchSchema>;

const favoriteVenueSchema = z.object({
  venueId: z.string(),
  venue: venueSchema,
  /** Soonest first. Empty on the free plan. */
  nextMatches: z.array(nextMatchSchema),
});
export type FavoriteVenue = z.infer<typeof favoriteVenueSchema>;

export const favoriteVenueListSchema = z.object({ items: z.array(favoriteVenueSchema) });
export type FavoriteVenueList = z.infer<typeof favoriteVenueListSchema>;
