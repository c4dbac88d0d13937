import { createContext, useContext, type ComponentType } from 'react';
import type { AppConfig } from './config';
import type { LocationProvider } from './location';
import type { MapViewProps } from './map';
import type { NetworkStatus } from './networkStatus';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the device and from vendors. An entry point supplies it. */
export interface Services {
  config: AppConfig;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  location: LocationProvider;
  MapView: ComponentType<MapViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
