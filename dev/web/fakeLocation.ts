import type { LocationProvider } from '../../src/services/location';
import { defineFakeSetting } from '../fakes/controls';

const POSITIONS = {
  Göteborg: { lat: 57.6995, lng: 11.9731 },
  Kungälv: { lat: 57.8706, lng: 11.9805 },
  Stockholm: { lat: 59.3326, lng: 18.0649 },
};

const locationSetting = defineFakeSetting('Location', [
  'Göteborg',
  'Kungälv',
  'Stockholm',
  'denied',
  'unavailable',
]);

export const fakeLocation: LocationProvider = {
  requestPermission: async () => locationSetting.getValue() !== 'denied',
  async getCurrentPosition() {
    const value = locationSetting.getValue();
    return value === 'denied' || value === 'unavailable'
      ? { status: value }
      : { status: 'available', position: POSITIONS[value] };
  },
};
