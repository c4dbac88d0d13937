import type { Coordinates } from '../api/generated';

export interface SharedLink {
  title: string;
  message: string;
  url: string;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Both methods also resolve when the user closes the share sheet. */
export interface Share {
  shareLink(link: SharedLink): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface MapsApp {
  openDirections(destination: Coordinates, label: string): Promise<void>;
}
