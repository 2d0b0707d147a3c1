import {
  RADIUS_KM,
  type City,
  type CreateVenueBody,
  type Page,
  type Venue,
  type VenueSearchQuery,
} from '@sidefoot/api-contract';
import { getDistanceKm, type Coordinates } from '@sidefoot/api-contract/distance';

import type { ServiceContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, createFieldError } from '../../http/ApiError';
import { createResourceOnce, type IdempotencyKey } from '../../http/idempotency';
import { createPage, parsePageRequest } from '../../http/paging';
import { getTimeZoneLabel } from '../../time/timeZones';
import { getGridCell } from '../cities/geography';
import { normalizeSearchText } from '../cities/normalizeSearchText';
import { getCity } from '../cities/service';
import {
  addVenuePin,
  findOrInsertVenue,
  findVenue,
  findVenues,
  findVenuesNear,
  venueCursorSchema,
} from './repository';

export { incrementVenueMatchCount } from './repository';

export function toVenue(row: Omit<Venue, 'timeZoneLabel'>): Venue {
  return { ...row, timeZoneLabel: getTimeZoneLabel(row.timeZone) };
}

export async function getVenue(context: ServiceContext, venueId: string): Promise<Venue> {
  const row = await findVenue(context, venueId);
  if (!row) {
    throw new ApiError(
      'not_found',
      { venueId },
      { field: 'venueId', userMessage: 'Choose a venue.' },
    );
  }
  return toVenue(row);
}

/** Ordered by name. */
export async function listVenues(context: ServiceContext, venueIds: string[]): Promise<Venue[]> {
  return (await findVenues(context, venueIds)).map(toVenue);
}

export async function searchVenues(
  context: ServiceContext,
  query: VenueSearchQuery,
): Promise<Page<Venue>> {
  const pageRequest = parsePageRequest(venueCursorSchema, query);
  const search = {
    center: await getCity(context, query.cityId),
    radiusKm: RADIUS_KM.max,
    words: normalizeSearchText(query.q).split(' '),
  };
  return createPage(await findVenuesNear(context, search, pageRequest), pageRequest, {
    toItem: toVenue,
    toCursor: ({ matchCount, id }) => ({ matchCount, id }),
  });
}

/** A venue takes its city's time zone, and must be within reach of that city's Discover. */
function assertPinNearCity(pin: Coordinates, city: City): void {
  if (getDistanceKm(city, pin) > RADIUS_KM.max) {
    throw createFieldError(
      'lat',
      `pin is more than ${RADIUS_KM.max} km from cityId ${city.id}`,
      `The pin is too far from ${city.name}. Move it, or choose a closer city.`,
    );
  }
}

/** A venue that exists already takes the pin if it has none, and otherwise keeps its own. */
export async function createVenue(
  context: ServiceContext,
  { name, address, cityId, lat, lon }: CreateVenueBody,
  idempotencyKey?: IdempotencyKey,
): Promise<Venue> {
  const city = await getCity(context, cityId);
  const location = { lat: lat ?? city.lat, lon: lon ?? city.lon };
  const hasPin = lat !== undefined;
  assertPinNearCity(location, city);

  const venueId = await runTransaction(context, transaction =>
    createResourceOnce(transaction, idempotencyKey, async () => {
      const venue = await findOrInsertVenue(transaction, {
        name,
        address,
        searchName: normalizeSearchText(name),
        searchAddress: normalizeSearchText(address),
        ...location,
        gridCell: getGridCell(location),
        hasPin,
        cityId,
        timeZone: city.timeZone,
      });
      if (hasPin && !venue.hasPin) {
        await addVenuePin(transaction, venue.id, location);
      }
      return venue.id;
    }),
  );
  return getVenue(context, venueId);
}
