import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationProvider, PositionResult } from '../location';
import type { KeyValueStorage } from '../storage';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;
const PERMISSION_REQUESTED_KEY = 'pacefolk.isLocationRequested';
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
function hasAndroidPermission(): Promise<boolean> {
  return PermissionsAndroid.check(COARSE_LOCATION);
}

async function requestAndroidPermission(): Promise<boolean> {
  if (!(await hasAndroidPermission())) {
    await PermissionsAndroid.requestMultiple([COARSE_LOCATION, FINE_LOCATION]);
  }
  return hasAndroidPermission();
}

/**
 * requestAuthorization calls back only when the authorization changes. If the user has already
 * decided, the result of reading the position is the answer.
 */
function requestIosPermission(): Promise<boolean> {
  return new Promise(resolve => {
    Geolocation.requestAuthorization(
      () => resolve(true),
      () => resolve(false),
    );
    readPosition().then(({ status }) => resolve(status !== 'denied'));
  });
}

/** Resolves to true if storage fails, which leaves the answer to the system. */
async function readIsRequested(storage: KeyValueStorage): Promise<boolean> {
  try {
    return (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  } catch {
    return true;
  }
}

/** storage records the first request, because neither platform's API reports "not asked yet". */
export function createNativeLocation(
  storage: KeyValueStorage,
): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    async requestPermission() {
      // A storage failure must not prevent the system's prompt.
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true').catch(() => {});
      return Platform.OS === 'android'
        ? requestAndroidPermission()
        : requestIosPermission();
    },
    async getCurrentPosition() {
      const isRequested = await readIsRequested(storage);
      if (Platform.OS === 'ios') {
        // Before the user has decided, the library waits for the whole timeout.
        return isRequested ? readPosition() : { status: 'unknown' };
      }
      // Without the permission, the library reports POSITION_UNAVAILABLE, not PERMISSION_DENIED.
      if (await hasAndroidPermission()) {
        return readPosition();
      }
      return { status: isRequested ? 'denied' : 'unknown' };
    },
  };
}
