import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateDistanceKm, snapToCell } from './geo';

const algerianCoordinates = fc.record({
  lat: fc.double({ min: 19, max: 37, noNaN: true }),
  lng: fc.double({ min: -9, max: 12, noNaN: true }),
});

describe('calculateDistanceKm', () => {
  it('measures one degree of latitude as 111.195 km', () => {
    expect(calculateDistanceKm({ lat: 35, lng: 3 }, { lat: 36, lng: 3 })).toBeCloseTo(111.195, 3);
  });

  it('measures one degree of longitude at latitude 60 as half of that', () => {
    expect(calculateDistanceKm({ lat: 60, lng: -0.5 }, { lat: 60, lng: 0.5 })).toBeCloseTo(55.597, 3);
  });
});

describe('snapToCell', () => {
  it('moves a position by less than 700 m', () => {
    const property = fc.property(algerianCoordinates, coordinates => {
      expect(calculateDistanceKm(coordinates, snapToCell(coordinates))).toBeLessThan(0.7);
    });

    fc.assert(property, { seed: 1 });
  });

  it('leaves a snapped position unchanged', () => {
    const property = fc.property(algerianCoordinates, coordinates => {
      const cell = snapToCell(coordinates);
      expect(snapToCell(cell)).toEqual(cell);
    });

    fc.assert(property, { seed: 1 });
  });

  it('returns one centre for two addresses in the same cell', () => {
    expect(snapToCell({ lat: 36.7531, lng: 3.0581 })).toEqual(snapToCell({ lat: 36.7512, lng: 3.0623 }));
  });
});
