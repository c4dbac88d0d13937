import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationProvider, PositionResult } from '../location';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'available',
          position: { lat: coords.latitude, lng: coords.longitude },
        }),
      error =>
        resolve({
          status:
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {
        enableHighAccuracy: false,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    ),
  );
}

/** Approximate location is enough, and a grant of precise location includes it. */
const androidLocation: LocationProvider = {
  async requestPermission() {
    if (!(await PermissionsAndroid.check(COARSE_LOCATION))) {
      await PermissionsAndroid.requestMultiple([
        COARSE_LOCATION,
        FINE_LOCATION,
      ]);
    }
    return PermissionsAndroid.check(COARSE_LOCATION);
  },
  // Without the permission, the library reports POSITION_UNAVAILABLE, not PERMISSION_DENIED.
  getCurrentPosition: async () =>
    (await PermissionsAndroid.check(COARSE_LOCATION))
      ? readPosition()
      : { status: 'denied' },
};

const iosLocation: LocationProvider = {
  // requestAuthorization calls back only when the authorization changes. If the user has already
  // decided, the result of reading the position is the answer.
  requestPermission: () =>
    new Promise(resolve => {
      Geolocation.requestAuthorization(
        () => resolve(true),
        () => resolve(false),
      );
      readPosition().then(({ status }) => resolve(status !== 'denied'));
    }),
  // While the permission is undetermined, this times out and resolves to unavailable.
  getCurrentPosition: readPosition,
};

export function createNativeLocation(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return Platform.OS === 'android' ? androidLocation : iosLocation;
}
