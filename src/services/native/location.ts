import Geolocation from '@react-native-community/geolocation';
import type { LocationProvider } from '../location';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

export function createNativeLocation(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
  });
  return {
    requestPermission: () =>
      new Promise(resolve =>
        Geolocation.requestAuthorization(
          () => resolve(true),
          () => resolve(false),
        ),
      ),
    getCurrentPosition: () =>
      new Promise(resolve =>
        Geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({
              status: 'available',
              position: { lat: coords.latitude, lng: coords.longitude },
            }),
          error =>
            resolve({
              status:
                error.code === error.PERMISSION_DENIED
                  ? 'denied'
                  : 'unavailable',
            }),
          { timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
        ),
      ),
  };
}
