import { Linking, Platform } from 'react-native';
import type { MapsApp } from '../sharing';

export const nativeMapsApp: MapsApp = {
  async openDirections({ lat, lng }, label) {
    const position = `${lat},${lng}`;
    // In a geo URI, parentheses delimit the label.
    const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${position}`
        : `geo:${position}?q=${position}(${encodedLabel})`,
    );
  },
};
