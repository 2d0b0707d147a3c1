import { getDistanceKm } from '@sidefoot/api-contract/distance';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getGridCell, listGridCells } from './geography';

const generateDegrees = (limit: number) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map(value => value / 1000);

it('lists the cell of every point within the radius', () => {
  const centers = fc.record({ lat: generateDegrees(80), lon: generateDegrees(179) });
  fc.assert(
    fc.property(
      centers,
      generateDegrees(0.4),
      generateDegrees(0.4),
      (center, latOffset, lonOffset) => {
        const point = { lat: center.lat + latOffset, lon: center.lon + lonOffset };

        expect(listGridCells(center, getDistanceKm(center, point) + 0.001)).toContain(
          getGridCell(point),
        );
      },
    ),
  );
});

it('wraps at the antimeridian', () => {
  expect(listGridCells({ lat: -16.8, lon: 179.95 }, 25)).toContain(
    getGridCell({ lat: -16.8, lon: -179.95 }),
  );
});
