import type { Match } from '@sidefoot/api-contract';
import { EARTH_RADIUS_KM, toRadians, type Coordinates } from '@sidefoot/api-contract/distance';

const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);
const MIN_FITTED_RADIUS_KM = 1.5;
/** Leaves room for the labels of the outermost markers. */
const FIT_MARGIN_FACTOR = 1.6;

/** The smallest area that a map shows: its center, and its height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

export interface MatchGroup {
  id: string;
  matches: [Match, ...Match[]];
}

/** Returns the equal angle from -180 to 180. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

export function getRegionAround({ lat, lon }: Coordinates, radiusKm: number): MapRegion {
  const latDelta = (2 * radiusKm) / KM_PER_DEGREE;
  return { lat, lon, latDelta, lonDelta: latDelta / Math.cos(toRadians(lat)) };
}

/** Longitudes are measured from origin, so that points on both sides of the antimeridian stay together. */
export function fitRegion(origin: Coordinates, points: Coordinates[]): MapRegion {
  const lats = points.map(point => point.lat);
  const lonOffsets = points.map(point => wrapLongitude(point.lon - origin.lon));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lonOffsets), Math.max(...lonOffsets)];
  const center = { lat: (south + north) / 2, lon: wrapLongitude(origin.lon + (west + east) / 2) };
  const smallest = getRegionAround(center, MIN_FITTED_RADIUS_KM);
  return {
    ...center,
    latDelta: Math.max(smallest.latDelta, (north - south) * FIT_MARGIN_FACTOR),
    lonDelta: Math.max(smallest.lonDelta, (east - west) * FIT_MARGIN_FACTOR),
  };
}

/** One group per marker. Venues without a pin all lie at their city's center, so they share a group. */
export function groupMatchesByPosition(matches: Match[]): MatchGroup[] {
  const groupsById = new Map<string, MatchGroup>();
  for (const match of matches) {
    const id = `${match.venue.lat},${match.venue.lon}`;
    const group = groupsById.get(id);
    if (group) {
      group.matches.push(match);
    } else {
      groupsById.set(id, { id, matches: [match] });
    }
  }
  return [...groupsById.values()];
}
