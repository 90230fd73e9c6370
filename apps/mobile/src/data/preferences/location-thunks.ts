import { snapToCell } from '@tebdila/domain/geo';
import { findNearestWilaya, getWilayaByCode } from '@tebdila/domain/wilayas';

import type { LocationService } from '../../services/device-services';
import type { AppThunk } from '../store/store-types';
import { selectLocation, updatePreferences, type UserLocation } from './preferences-slice';

export type LocationFailure = 'denied' | 'blocked' | 'unavailable';

type LocationResult =
  { location: UserLocation; failure?: undefined } | { location?: undefined; failure: LocationFailure };

export function buildWilayaLocation(wilaya: number): UserLocation {
  const { lat, lng } = snapToCell(getWilayaByCode(wilaya));
  return { source: 'wilaya', wilaya, lat, lng };
}

async function readDeviceLocation(locationService: LocationService): Promise<LocationResult> {
  try {
    const { lat, lng } = snapToCell(await locationService.getCurrentPosition());
    return { location: { source: 'device', wilaya: findNearestWilaya({ lat, lng }).code, lat, lng } };
  } catch {
    return { failure: 'unavailable' };
  }
}

/** Asks for the permission and reads the position. It does not store the result. */
export function requestDeviceLocation(): AppThunk<Promise<LocationResult>> {
  return async (_dispatch, _getState, { services }) => {
    const status = await services.permissions.requestPermission('location');
    return status === 'granted' ? readDeviceLocation(services.location) : { failure: status };
  };
}

/** Updates a location that follows the device, without a permission prompt. A failure keeps the last position. */
export function refreshDeviceLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isFollowingDevice = (): boolean => selectLocation(getState())?.source === 'device';
    if (!isFollowingDevice() || (await services.permissions.checkPermission('location')) !== 'granted') {
      return;
    }
    const { location } = await readDeviceLocation(services.location);
    if (location && isFollowingDevice()) {
      dispatch(updatePreferences({ location }));
    }
  };
}
