import { queryRefused } from '../api/baseQuery';
import {
  refetchQuery,
  selectQueries,
  setQueryData,
  type QueryEntry,
} from '../api/queryEntries';
import type { AppThunk, StartAppListening } from '../store/createAppStore';
import {
  getRetentionTime,
  isCacheable,
  serializeResponse,
} from './cachePolicy';
import { responseSaved, responsesRemoved } from './responseCacheSlice';

/** Saves new data, and fills a query that starts empty with its saved copy. */
function syncQuery(
  cacheKey: string,
  entry: QueryEntry,
  previousEntry: QueryEntry | undefined,
): AppThunk {
  return (dispatch, getState) => {
    const { endpointName, data, status } = entry;
    if (data !== undefined && data !== previousEntry?.data) {
      dispatch(
        responseSaved({
          cacheKey,
          json: serializeResponse(data),
          retainUntil: getRetentionTime(endpointName, data),
        }),
      );
    }
    const hasStarted =
      status === 'pending' && previousEntry?.status !== 'pending';
    if (data === undefined && hasStarted) {
      const saved = getState().responseCache.responses.find(
        response => response.cacheKey === cacheKey,
      );
      if (saved) {
        dispatch(setQueryData(entry, JSON.parse(saved.json)));
      }
    }
  };
}

function dropQueryData(cacheKey: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(responsesRemoved([cacheKey]));
    const entry = selectQueries(getState())[cacheKey];
    if (entry?.data !== undefined) {
      dispatch(setQueryData(entry, undefined));
    }
  };
}

function refetchOrDrop(
  cacheKey: string,
  entry: QueryEntry,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const { isError } = await dispatch(refetchQuery(entry));
    if (isError) {
      dispatch(dropQueryData(cacheKey));
    }
  };
}

/** Removes every other copy of a resource: the lists that hold it, and its sub-resources. */
function dropCopies(resourceId: string): AppThunk {
  return (dispatch, getState) => {
    const savedCacheKeys = getState()
      .responseCache.responses.filter(({ cacheKey, json }) =>
        (cacheKey + json).includes(resourceId),
      )
      .map(({ cacheKey }) => cacheKey);
    dispatch(responsesRemoved(savedCacheKeys));

    for (const [cacheKey, entry] of Object.entries(selectQueries(getState()))) {
      if (
        entry?.data !== undefined &&
        (cacheKey + JSON.stringify(entry.data)).includes(resourceId)
      ) {
        dispatch(refetchOrDrop(cacheKey, entry));
      }
    }
  };
}

/** Keeps the response cache and RTK Query in step. */
export function listenToQueries(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.session.grant !== null &&
      state.api.queries !== previousState.api.queries,
    effect(_action, { dispatch, getState, getOriginalState }) {
      const previousQueries = selectQueries(getOriginalState());
      for (const [cacheKey, entry] of Object.entries(
        selectQueries(getState()),
      )) {
        const previousEntry = previousQueries[cacheKey];
        if (entry && entry !== previousEntry && isCacheable(cacheKey)) {
          dispatch(syncQuery(cacheKey, entry, previousEntry));
        }
      }
    },
  });
  startListening({
    actionCreator: queryRefused,
    effect({ payload: { cacheKey, url, isNotFound } }, { dispatch, getState }) {
      dispatch(dropQueryData(cacheKey));
      // Only a 404 of /resources/{id} says that the resource itself is gone.
      const args = selectQueries(getState())[cacheKey]?.originalArgs ?? {};
      const resourceId = Object.values(args).find(id => url.endsWith(`/${id}`));
      if (isNotFound && typeof resourceId === 'string') {
        dispatch(dropCopies(resourceId));
      }
    },
  });
}
