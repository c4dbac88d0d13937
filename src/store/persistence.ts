import type { StoreEnhancer } from '@reduxjs/toolkit';
import { rememberEnhancer, type Driver } from 'redux-remember';
import type { KeyValueStorage } from '../services/storage';
import type { RootState } from './createAppStore';

const PERSISTED_SLICES: (keyof RootState)[] = [
  'preferences',
  'searchArea',
  'runFilters',
  'responseCache',
  'sendQueue',
  'readMarkers',
];
// Raise the version, with a migration, when the shape of a persisted slice changes.
const STORAGE_KEY_PREFIX = 'pacefolk.v1.';

/** Stores each slice as JSON under its own key. */
function createSliceDriver(storage: KeyValueStorage): Driver {
  const writtenStatesByKey = new Map<string, unknown>();
  return {
    async getItem(key) {
      try {
        return JSON.parse((await storage.getItem(key)) ?? 'null');
      } catch {
        // A rejection would make redux-remember reset every slice, the send queue included.
        return null;
      }
    },
    async setItem(key, sliceState) {
      // redux-remember repeats a write on every action until that write has finished.
      if (writtenStatesByKey.get(key) !== sliceState) {
        writtenStatesByKey.set(key, sliceState);
        await storage.setItem(key, JSON.stringify(sliceState));
      }
    },
  };
}

/** Restores PERSISTED_SLICES from storage at launch, and saves each change. */
export function createPersistenceEnhancer(
  storage: KeyValueStorage,
): StoreEnhancer {
  return rememberEnhancer(createSliceDriver(storage), PERSISTED_SLICES, {
    prefix: STORAGE_KEY_PREFIX,
    // The driver converts to and from JSON.
    serialize: sliceState => sliceState,
    unserialize: sliceState => sliceState,
    // With a delay, closing the app could keep a refused response or lose a queued message.
    persistThrottle: 0,
  });
}
