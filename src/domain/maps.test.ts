import { fitRegion } from './maps';

it('fits a narrow region to points on both sides of the antimeridian', () => {
  const points = [
    { lat: -16.8, lon: 179.9 },
    { lat: -16.8, lon: -179.8 },
  ];

  const region = fitRegion(points[0], points);

  expect(region.lon).toBeCloseTo(-179.95);
  expect(region.lonDelta).toBeCloseTo(0.48);
});

it('shows 3 km around a single point', () => {
  const point = { lat: 0, lon: 10 };

  expect(fitRegion(point, [point]).latDelta).toBeCloseTo(3 / 111.2, 4);
});
