import { createContext, useContext, type ComponentType } from 'react';
import type { AdSlotProps } from './ads';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { AppConfig } from './config';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentPicker, FileSystem, PhotoPicker } from './files';
import type { LocationProvider } from './location';
import type { MapViewProps } from './map';
import type { NetworkStatus } from './networkStatus';
import type { Push } from './push';
import type { MapsApp, Share } from './sharing';
import type { SocialSignIn } from './socialSignIn';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the device and from vendors. An entry point supplies it. */
export interface Services {
  config: AppConfig;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  location: LocationProvider;
  camera: Camera;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  share: Share;
  maps: MapsApp;
  push: Push;
  socialSignIn: SocialSignIn;
  crashReporter: CrashReporter;
  /** null in a build without a billing vendor. */
  billing: Billing | null;
  /** null in a build without an ad network. Screens show it through AdBanner. */
  AdSlot: ComponentType<AdSlotProps> | null;
  MapView: ComponentType<MapViewProps>;
  /** A modal dialog that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
