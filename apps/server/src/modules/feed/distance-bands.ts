import { calculateDistanceKm } from '@tebdila/domain/geo';
import type { Circle } from '@tebdila/domain/geo-bounds';
import { findNearestWilaya } from '@tebdila/domain/wilayas';

// How far beyond the start of a search each band ends. A narrow band reads fewer rows that the page does not need,
// and a wide one crosses an area without results in fewer steps.
export const NARROW_BAND_OFFSETS_KM = [
  2, 5, 12, 25, 50, 100, 150, 200, 275, 350, 450, 550, 700, 850, 1000, 1200,
];
export const WIDE_BAND_OFFSETS_KM = [1.5, 5, 20, 50, 100, 170, 260, 400, 600, 900];

/** An origin this far from every wilaya's capital is abroad or in the open desert. */
const REMOTE_ORIGIN_KM = 50;

/** Returns the ascending limits of the distance bands that cover `area` from `startKm` outwards. */
export function listBandLimitsKm(area: Circle, startKm: number, offsetsKm: number[]): number[] {
  // From a remote origin the first band spans the sea or the desert, so that the narrow ones fall where listings are.
  const capitalDistanceKm = calculateDistanceKm(area, findNearestWilaya(area));
  const baseKm = Math.max(startKm, capitalDistanceKm - REMOTE_ORIGIN_KM);
  const innerLimitsKm = offsetsKm.map(offsetKm => baseKm + offsetKm);
  return [startKm, ...innerLimitsKm.filter(limitKm => limitKm < area.radiusKm), area.radiusKm];
}
