import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateDistanceKm, snapToCell } from './geo';
import { getBoundingBox, getBoundingCircle, listGeohashPrefixes } from './geo-bounds';

const cellArbitrary = fc
  .tuple(fc.integer({ min: -9000, max: 9000 }), fc.integer({ min: -18_000, max: 18_000 }))
  .map(([lat, lng]) => snapToCell({ lat: lat / 100, lng: lng / 100 }));

describe('getBoundingCircle', () => {
  it('contains every cell under the prefix', () => {
    const property = fc.property(cellArbitrary, cell => {
      for (const circle of listGeohashPrefixes(cell.geohash).map(getBoundingCircle)) {
        expect(calculateDistanceKm(circle, cell)).toBeLessThan(circle.radiusKm);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('getBoundingBox', () => {
  it('contains every point of the circle', () => {
    const property = fc.property(cellArbitrary, cellArbitrary, (centre, point) => {
      const box = getBoundingBox({ ...centre, radiusKm: calculateDistanceKm(centre, point) + 0.001 });

      expect([
        box.minLat < point.lat,
        point.lat < box.maxLat,
        box.minLng < point.lng,
        point.lng < box.maxLng,
      ]).not.toContain(false);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
