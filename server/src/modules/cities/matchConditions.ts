// Conditions on the table `matches` that a city's match count and Discover share.
import { sql, type Expression, type RawBuilder } from 'kysely';

export type Circle = Record<
  'lat' | 'lon' | 'latSpan' | 'lonSpan' | 'radiusKm',
  number | Expression<number>
>;

/** Implies the condition of matches_discover_index. */
export function isListedMatch(startsAfter: Date | Expression<Date>): RawBuilder<boolean> {
  return sql`matches.cancelled_at is null and not matches.hidden and matches.start_utc > ${startsAfter}`;
}

/** The spans, from getDegreeSpans, reject most rows before the costlier distance is computed. */
export function isMatchInCircle({
  lat,
  lon,
  latSpan,
  lonSpan,
  radiusKm,
}: Circle): RawBuilder<boolean> {
  return sql`abs(matches.lat - ${lat}) <= ${latSpan}
    and 180 - abs(180 - abs(matches.lon - ${lon})) <= ${lonSpan}
    and distance_km(${lat}, ${lon}, matches.lat, matches.lon) <= ${radiusKm}`;
}
