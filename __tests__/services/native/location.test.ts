import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createNativeLocation } from '../../../src/services/native/location';
import { createFakeStorage } from '../../support/fakeServices';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

function mockPosition() {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 57.7, longitude: 11.9 } }),
  );
}

function mockPositionError(code) {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code, PERMISSION_DENIED }),
  );
}

function createLocation(storage = createFakeStorage()) {
  return createNativeLocation(storage);
}

/** Requests the permission, and reads the position after a restart of the app. */
async function readAfterRequest() {
  const storage = createFakeStorage();
  await createLocation(storage).requestPermission();
  return createLocation(storage).getCurrentPosition();
}

afterEach(() => {
  jest.restoreAllMocks();
  Geolocation.requestAuthorization.mockReset();
  Geolocation.getCurrentPosition.mockReset();
});

describe('iOS', () => {
  it('returns unknown without a reading before the first request', async () => {
    expect(await createLocation().getCurrentPosition()).toEqual({
      status: 'unknown',
    });
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('returns the position', async () => {
    mockPosition();
    expect(await readAfterRequest()).toEqual({
      status: 'available',
      position: { lat: 57.7, lng: 11.9 },
    });
  });

  it.each([
    [PERMISSION_DENIED, 'denied'],
    [TIMEOUT, 'unavailable'],
  ])('maps error code %i to %s', async (code, status) => {
    mockPositionError(code);
    expect(await readAfterRequest()).toEqual({
      status,
    });
  });

  it('resolves a request as soon as the user allows it', async () => {
    Geolocation.requestAuthorization.mockImplementation(onGrant => onGrant());
    expect(await createLocation().requestPermission()).toBe(true);
  });

  it('resolves a request that was already granted, which gets no callback', async () => {
    mockPosition();
    expect(await createLocation().requestPermission()).toBe(true);
  });

  it('resolves a request that was already denied, which gets no callback', async () => {
    mockPositionError(PERMISSION_DENIED);
    expect(await createLocation().requestPermission()).toBe(false);
  });
});

describe('Android', () => {
  function mockPermissions({ granted = [], grantedOnRequest = [] }) {
    const permissions = [...granted];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async name => permissions.includes(name));
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async () => permissions.push(...grantedOnRequest));
  }
  const { ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;

  it('accepts a grant of approximate location', async () => {
    mockPermissions({ grantedOnRequest: [ACCESS_COARSE_LOCATION] });
    expect(await createLocation().requestPermission()).toBe(true);
  });

  it('does not prompt again after a grant of approximate location', async () => {
    mockPermissions({ granted: [ACCESS_COARSE_LOCATION] });
    await createLocation().requestPermission();
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it('prompts although storage fails', async () => {
    mockPermissions({ grantedOnRequest: [ACCESS_COARSE_LOCATION] });
    const storage = createFakeStorage();
    storage.setItem = () => Promise.reject(new Error('Disk is full'));
    expect(await createLocation(storage).requestPermission()).toBe(true);
  });

  it('reports a refused request', async () => {
    mockPermissions({});
    expect(await createLocation().requestPermission()).toBe(false);
  });

  it('returns unknown before the first request', async () => {
    mockPermissions({});
    expect(await createLocation().getCurrentPosition()).toEqual({
      status: 'unknown',
    });
  });

  it('returns the position after a grant in the system settings', async () => {
    mockPermissions({ granted: [ACCESS_COARSE_LOCATION] });
    mockPosition();
    expect(await createLocation().getCurrentPosition()).toMatchObject({
      status: 'available',
    });
  });

  it('returns denied after a refused request', async () => {
    mockPermissions({});
    expect(await readAfterRequest()).toEqual({
      status: 'denied',
    });
  });
});
