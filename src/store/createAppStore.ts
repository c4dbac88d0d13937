import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberReducer } from 'redux-remember';
import { baseApi } from '../api/baseApi';
import { listenToSkippedRefetches } from '../api/skippedRefetches';
import { readMarkersSlice } from '../offline/readMarkersSlice';
import { listenToQueries } from '../offline/responseCache';
import { responseCacheSlice } from '../offline/responseCacheSlice';
import { sendQueueSlice } from '../offline/sendQueueSlice';
import type { Services } from '../services';
import { connectionSlice } from './connectionSlice';
import { locationSlice } from './locationSlice';
import { createPersistenceEnhancer } from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { runFiltersSlice } from './runFiltersSlice';
import { searchAreaSlice } from './searchAreaSlice';
import { listenToSignOut } from './sessionRevocation';
import { sessionSlice } from './sessionSlice';
import { listenToSession, restoreSession } from './sessionStorage';

const rootReducer = combineSlices(
  baseApi,
  sessionSlice,
  preferencesSlice,
  searchAreaSlice,
  runFiltersSlice,
  locationSlice,
  connectionSlice,
  responseCacheSlice,
  sendQueueSlice,
  readMarkersSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type StartAppListening = TypedStartListening<
  RootState,
  AppDispatch,
  Services
>;

export function createAppStore(services: Services) {
  const listener = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  listenToSession(listener.startListening);
  listenToSignOut(listener.startListening);
  listenToQueries(listener.startListening);
  listenToSkippedRefetches(listener.startListening);
  // The first screen waits for the session, so it renders with the stored preferences.
  listener.startListening({
    type: REMEMBER_REHYDRATED,
    effect: (_action, { dispatch }) => dispatch(restoreSession()),
  });

  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listener.middleware)
        .concat(baseApi.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(
        createPersistenceEnhancer(services.keyValueStorage),
      ),
  });
}
