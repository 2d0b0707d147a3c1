import { z } from 'zod';

import {
  cityIdSchema,
  createPageSchema,
  createSingleLineSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  searchQuerySchema,
} from './common';
import { VENUE_ADDRESS_LENGTH, VENUE_NAME_LENGTH } from './constants';

export const venueSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** False when lat and lon are the city's center because nobody placed a pin. */
  hasPin: z.boolean(),
  cityId: z.string(),
  cityName: z.string(),
  timeZone: z.string(),
  /** The zone's name for users, such as "Pacific Time". */
  timeZoneLabel: z.string(),
});
export type Venue = z.infer<typeof venueSchema>;

export const venuePageSchema = createPageSchema(venueSchema);

export const venueSearchQuerySchema = pageQuerySchema.extend({
  cityId: cityIdSchema,
  q: searchQuerySchema,
});
export type VenueSearchQuery = z.infer<typeof venueSearchQuerySchema>;

export const createVenueBodySchema = z
  .object({
    name: createSingleLineSchema(VENUE_NAME_LENGTH),
    address: createSingleLineSchema(VENUE_ADDRESS_LENGTH),
    cityId: cityIdSchema,
    lat: latitudeSchema.optional(),
    lon: longitudeSchema.optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    message: 'Place the pin on the map.',
  });
export type CreateVenueBody = z.infer<typeof createVenueBodySchema>;
