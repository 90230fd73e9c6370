import ngeohash from 'ngeohash';

import { calculateDistanceKm, EARTH_RADIUS_KM, type Coordinates } from './geo';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** No two points are this far apart. */
export const UNLIMITED_RADIUS_KM = Math.ceil(Math.PI * EARTH_RADIUS_KM);

export interface Circle extends Coordinates {
  radiusKm: number;
}

interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

/** Returns the prefixes from the shortest to `geohash` itself. */
export function listGeohashPrefixes(geohash: string): string[] {
  return [...geohash].map((_character, index) => geohash.slice(0, index + 1));
}

/** Returns a circle around the centre of the cell `geohash` that contains the whole cell. */
export function getBoundingCircle(geohash: string): Circle {
  const [minLat, minLng, maxLat, maxLng] = ngeohash.decode_bbox(geohash);
  const centre = { lat: (minLat + maxLat) / 2, lng: (minLng + maxLng) / 2 };
  const cornerDistancesKm = [minLat, maxLat].map(lat => calculateDistanceKm(centre, { lat, lng: minLng }));
  return { ...centre, radiusKm: Math.max(...cornerDistancesKm) };
}

/** The box spans every longitude when the circle contains a pole or crosses the antimeridian. */
export function getBoundingBox({ lat, lng, radiusKm }: Circle): BoundingBox {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const latDelta = angularRadius / RADIANS_PER_DEGREE;
  const lngDelta =
    Math.asin(Math.sin(angularRadius) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const latRange = { minLat: lat - latDelta, maxLat: lat + latDelta };
  if (Math.abs(lat) + latDelta >= 90 || Math.abs(lng) + lngDelta >= 180) {
    return { ...latRange, minLng: -180, maxLng: 180 };
  }
  return { ...latRange, minLng: lng - lngDelta, maxLng: lng + lngDelta };
}
