import { EARTH_RADIUS_KM, toRadians, type Coordinates } from '@sidefoot/api-contract/distance';

/** Stored in every grid_cell column: a change needs a migration. */
const CELL_SIZE_DEGREES = 0.25;
const COLUMN_COUNT = 360 / CELL_SIZE_DEGREES;

const toDegrees = (radians: number): number => (radians * 180) / Math.PI;
const getRowIndex = (lat: number): number => Math.floor((lat + 90) / CELL_SIZE_DEGREES);
const getColumnIndex = (lon: number): number => Math.floor((lon + 180) / CELL_SIZE_DEGREES);

/** Columns wrap at the antimeridian. */
function toGridCell(rowIndex: number, columnIndex: number): number {
  return rowIndex * COLUMN_COUNT + ((columnIndex + COLUMN_COUNT) % COLUMN_COUNT);
}

export function getGridCell({ lat, lon }: Coordinates): number {
  return toGridCell(getRowIndex(lat), getColumnIndex(lon));
}

/** Returns half the height and half the width of the circle's bounding box, in degrees. */
export function getDegreeSpans(
  center: Coordinates,
  radiusKm: number,
): { latSpan: number; lonSpan: number } {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  return {
    latSpan: toDegrees(angularRadius),
    lonSpan: toDegrees(
      Math.asin(Math.min(1, Math.sin(angularRadius) / Math.cos(toRadians(center.lat)))),
    ),
  };
}

/** Returns the cells of the circle's bounding box. The center's is first, where a capped count fills soonest. */
export function listGridCells(center: Coordinates, radiusKm: number): number[] {
  const { latSpan, lonSpan } = getDegreeSpans(center, radiusKm);
  const lastRowIndex = getRowIndex(center.lat + latSpan);
  const lastColumnIndex = getColumnIndex(center.lon + lonSpan);

  const cells = new Set([getGridCell(center)]);
  for (let row = getRowIndex(center.lat - latSpan); row <= lastRowIndex; row++) {
    for (let column = getColumnIndex(center.lon - lonSpan); column <= lastColumnIndex; column++) {
      cells.add(toGridCell(row, column));
    }
  }
  return [...cells];
}
