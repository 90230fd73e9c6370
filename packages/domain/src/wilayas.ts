import { calculateDistanceKm, type Coordinates } from './geo';
import type { Language } from './languages';
import { foldText } from './text';
import wilayaData from './wilayas.json' with { type: 'json' };

/** `lat` and `lng` are those of the wilaya's capital. */
export interface Wilaya extends Coordinates {
  code: number;
  nameAr: string;
  nameFr: string;
  nameEn: string;
}

export const WILAYAS: readonly Wilaya[] = wilayaData;

const NAME_FIELDS = { 'ar-DZ': 'nameAr', fr: 'nameFr', en: 'nameEn' } as const;

export function findWilayaByCode(code: number): Wilaya | undefined {
  return WILAYAS.find(wilaya => wilaya.code === code);
}

export function getWilayaByCode(code: number): Wilaya {
  const wilaya = findWilayaByCode(code);
  if (!wilaya) {
    throw new RangeError(`Unknown wilaya code ${code}`);
  }
  return wilaya;
}

export function getWilayaName(code: number, language: Language): string {
  return getWilayaByCode(code)[NAME_FIELDS[language]];
}

/** Returns the wilaya whose capital is nearest, which near a border can be the neighbouring one. */
export function findNearestWilaya(coordinates: Coordinates): Wilaya {
  return WILAYAS.reduce((nearest, wilaya) =>
    calculateDistanceKm(coordinates, wilaya) < calculateDistanceKm(coordinates, nearest) ? wilaya : nearest,
  );
}

function foldName(name: string): string {
  return foldText(name).replace(/[\s'’-]/g, '');
}

/** Matches the digits of `query` against the code, and the rest against the names in both scripts. */
export function searchWilayas(query: string): Wilaya[] {
  const foldedQuery = foldName(query);
  const codePrefix = foldedQuery.replace(/\D/g, '').replace(/^0+/, '');
  const nameQuery = foldedQuery.replace(/\d/g, '');
  return WILAYAS.filter(
    ({ code, nameAr, nameFr, nameEn }) =>
      String(code).startsWith(codePrefix) &&
      [nameAr, nameFr, nameEn].some(name => foldName(name).includes(nameQuery)),
  );
}
