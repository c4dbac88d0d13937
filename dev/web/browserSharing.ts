import type { MapsApp, Share } from '../../src/services/sharing';
import { showSystemBanner } from './systemBanner';

export const browserShare: Share = {
  async shareLink({ message, url }) {
    showSystemBanner('Share sheet', `${message}\n${url}`);
  },
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};

export const browserMapsApp: MapsApp = {
  async openDirections({ lat, lng }, label) {
    showSystemBanner('Maps app', `Directions to ${label} (${lat}, ${lng})`);
  },
};
