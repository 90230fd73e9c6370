import Geolocation, { type GeoOptions } from 'react-native-geolocation-service';

import type { LocationService } from '../device-services';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 300_000;

const POSITION_OPTIONS: GeoOptions = {
  // Android's lower levels never use GPS, so they time out where no Wi-Fi or cell position is known.
  accuracy: { android: 'high', ios: 'hundredMeters' },
  timeout: POSITION_TIMEOUT_MS,
  maximumAge: MAX_POSITION_AGE_MS,
  // Continues with GPS alone when the user declines Google's location accuracy dialog.
  forceRequestLocation: true,
};

export const location: LocationService = {
  getCurrentPosition: ({ canPrompt }) =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message }) => reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
        { ...POSITION_OPTIONS, showLocationDialog: canPrompt },
      );
    }),
};
