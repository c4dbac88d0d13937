import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createNativeLocation } from '../../../src/services/native/location';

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

afterEach(() => {
  jest.restoreAllMocks();
  Geolocation.requestAuthorization.mockReset();
  Geolocation.getCurrentPosition.mockReset();
});

describe('iOS', () => {
  it('returns the position', async () => {
    mockPosition();
    expect(await createNativeLocation().getCurrentPosition()).toEqual({
      status: 'available',
      position: { lat: 57.7, lng: 11.9 },
    });
  });

  it.each([
    [PERMISSION_DENIED, 'denied'],
    [TIMEOUT, 'unavailable'],
  ])('maps error code %i to %s', async (code, status) => {
    mockPositionError(code);
    expect(await createNativeLocation().getCurrentPosition()).toEqual({
      status,
    });
  });

  it('resolves a request as soon as the user allows it', async () => {
    Geolocation.requestAuthorization.mockImplementation(onGrant => onGrant());
    expect(await createNativeLocation().requestPermission()).toBe(true);
  });

  it('resolves a request that was already granted, which gets no callback', async () => {
    mockPosition();
    expect(await createNativeLocation().requestPermission()).toBe(true);
  });

  it('resolves a request that was already denied, which gets no callback', async () => {
    mockPositionError(PERMISSION_DENIED);
    expect(await createNativeLocation().requestPermission()).toBe(false);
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
    expect(await createNativeLocation().requestPermission()).toBe(true);
  });

  it('does not prompt again after a grant of approximate location', async () => {
    mockPermissions({ granted: [ACCESS_COARSE_LOCATION] });
    await createNativeLocation().requestPermission();
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it('reports a refused request', async () => {
    mockPermissions({});
    expect(await createNativeLocation().requestPermission()).toBe(false);
  });

  it('returns denied without the permission', async () => {
    mockPermissions({});
    expect(await createNativeLocation().getCurrentPosition()).toEqual({
      status: 'denied',
    });
  });
});
