import { getDistanceKm, listDistricts } from '@jianglin/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findNearestDistricts } from '@/lib/search/nearestDistricts';

test('a point by West Lake suggests Xihu District first', () => {
  expect(findNearestDistricts({ lat: 30.27, lng: 120.13 }, 3)[0].district.code).toBe('330106');
});

test('the result equals the start of a full sort by distance', () => {
  const points = fc.record({
    lat: fc.integer({ min: 1800, max: 5300 }).map((value) => value / 100),
    lng: fc.integer({ min: 7400, max: 13400 }).map((value) => value / 100),
  });
  fc.assert(
    fc.property(points, (point) => {
      const expected = listDistricts()
        .map((district) => ({ district, distanceKm: getDistanceKm(point, district) }))
        .sort((first, second) => first.distanceKm - second.distanceKm);
      expect(findNearestDistricts(point, 5)).toEqual(expected.slice(0, 5));
    }),
    { seed: 1, numRuns: 30 },
  );
});
