import { calculateDistanceKm } from '@tebdila/domain/geo';
import type { Circle } from '@tebdila/domain/geo-bounds';
import { findNearestWilaya } from '@tebdila/domain/wilayas';

/** How far beyond the start of a search each band ends. */
const BAND_OFFSETS_KM = [1.5, 4, 10, 25, 60, 150, 400, 1000];

/** An origin this far from every wilaya's capital is abroad or in the open desert. */
const REMOTE_ORIGIN_KM = 100;

/** Returns the ascending limits of the distance bands that cover `area` from `startKm` outwards. */
export function listBandLimitsKm(area: Circle, startKm: number): number[] {
  // Around a remote origin the first band reaches the nearest capital, so that the narrow bands fall where listings are.
  const capitalDistanceKm = calculateDistanceKm(area, findNearestWilaya(area));
  const baseKm = capitalDistanceKm > REMOTE_ORIGIN_KM ? Math.max(startKm, capitalDistanceKm) : startKm;
  const innerLimitsKm = BAND_OFFSETS_KM.map(offsetKm => baseKm + offsetKm);
  return [startKm, ...innerLimitsKm.filter(limitKm => limitKm < area.radiusKm), area.radiusKm];
}
