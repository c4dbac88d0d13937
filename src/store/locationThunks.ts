import { generatedApi } from '../api/generated';
import type { AppThunk } from './createAppStore';
import { positionRead, type LocationState } from './locationSlice';

/** Reads the position without prompting, and refetches the lists that depend on it. */
export function refreshPosition(): AppThunk<Promise<LocationState>> {
  return async (dispatch, getState, { location }) => {
    const previousPosition = getState().location.position;
    dispatch(positionRead(await location.getCurrentPosition()));
    const { position } = getState().location;
    if (
      position?.lat !== previousPosition?.lat ||
      position?.lng !== previousPosition?.lng
    ) {
      dispatch(generatedApi.util.invalidateTags(['runs', 'discover']));
    }
    return getState().location;
  };
}

/** Asks for the location permission, then reads the position. */
export function requestPosition(): AppThunk<Promise<LocationState>> {
  return async (dispatch, getState, { location }) => {
    if (await location.requestPermission()) {
      return dispatch(refreshPosition());
    }
    dispatch(positionRead({ status: 'denied' }));
    return getState().location;
  };
}
