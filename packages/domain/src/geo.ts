import ngeohash from 'ngeohash';

export const EARTH_RADIUS_KM = 6371.0088;

/** A 6-character geohash cell measures about 1 km by 0.6 km in Algeria. */
const GEOHASH_LENGTH = 6;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface GeohashCell extends Coordinates {
  geohash: string;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the centre of the cell that contains `coordinates`. No finer position is stored or sent. */
export function snapToCell(coordinates: Coordinates): GeohashCell {
  const geohash = ngeohash.encode(coordinates.lat, coordinates.lng, GEOHASH_LENGTH);
  const { latitude, longitude } = ngeohash.decode(geohash);
  return { lat: latitude, lng: longitude, geohash };
}

/** Calculates the haversine distance. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(destination.lat - origin.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(destination.lng - origin.lng) / 2) ** 2;
  const latitudeScale = Math.cos(convertToRadians(origin.lat)) * Math.cos(convertToRadians(destination.lat));
  const haversine = Math.min(1, latitudeTerm + latitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
