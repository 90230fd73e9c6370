import { snapToCell, type Coordinates } from '@tebdila/domain/geo';
import { findNearestWilaya, getWilayaByCode } from '@tebdila/domain/wilayas';

import type { LocationService } from '../../services/device-services';
import type { AppThunk } from '../store/store-types';
import { selectLocation, updatePreferences, type UserLocation } from './preferences-slice';

const ALGERIA_BOUNDS = { south: 18.9, north: 37.2, west: -8.7, east: 12 };

export type LocationFailure = 'denied' | 'blocked' | 'unavailable';

type LocationResult =
  { location: UserLocation; failure?: undefined } | { location?: undefined; failure: LocationFailure };

export function buildWilayaLocation(wilaya: number): UserLocation {
  const { lat, lng } = snapToCell(getWilayaByCode(wilaya));
  return { source: 'wilaya', wilaya, lat, lng };
}

function isWithinAlgeriaBounds({ lat, lng }: Coordinates): boolean {
  const { south, north, west, east } = ALGERIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** A position abroad is unavailable too: it has no listings nearby, and no wilaya for a new one. */
async function readDeviceLocation(
  locationService: LocationService,
  options: { canPrompt: boolean },
): Promise<LocationResult> {
  const position = await locationService.getCurrentPosition(options).catch(() => null);
  if (!position || !isWithinAlgeriaBounds(position)) {
    return { failure: 'unavailable' };
  }
  const { lat, lng } = snapToCell(position);
  return { location: { source: 'device', wilaya: findNearestWilaya({ lat, lng }).code, lat, lng } };
}

/** Asks for the permission and reads the position. It does not store the result. */
export function requestDeviceLocation(): AppThunk<Promise<LocationResult>> {
  return async (_dispatch, _getState, { services }) => {
    const status = await services.permissions.requestPermission('location');
    return status === 'granted'
      ? readDeviceLocation(services.location, { canPrompt: true })
      : { failure: status };
  };
}

/** Updates a location that follows the device, without a permission prompt. A failure keeps the last position. */
export function refreshDeviceLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isFollowingDevice = (): boolean => selectLocation(getState())?.source === 'device';
    if (!isFollowingDevice() || (await services.permissions.checkPermission('location')) !== 'granted') {
      return;
    }
    const { location } = await readDeviceLocation(services.location, { canPrompt: false });
    if (location && isFollowingDevice()) {
      dispatch(updatePreferences({ location }));
    }
  };
}
