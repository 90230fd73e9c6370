import { calculateDistanceKm, type Coordinates } from '@tebdila/domain/geo';

import { selectLocation } from '../../data/preferences/preferences-slice';
import { useFormatters } from './use-formatters';
import { useAppSelector } from './use-store';

/** Formats the distance from the user's location to `destination`. */
export function useDistanceLabel(destination: Coordinates): string | null {
  const location = useAppSelector(selectLocation);
  const { formatDistance } = useFormatters();
  return location && formatDistance(calculateDistanceKm(location, destination));
}
