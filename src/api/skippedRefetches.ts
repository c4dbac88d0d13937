import { isRejected } from '@reduxjs/toolkit';
import type { StartAppListening } from '../store/createAppStore';
import { refetchQuery, selectQueries } from './queryEntries';

interface QueryThunkArgument {
  queryCacheKey: string;
  forceRefetch?: boolean | number;
  subscribe?: boolean;
}

/**
 * RTK Query skips the refetch of an invalidated query whose request is running, although that
 * response can predate the change. This refetches the query once its request has succeeded.
 */
export function listenToSkippedRefetches(
  startListening: StartAppListening,
): void {
  const staleCacheKeys = new Set<string>();

  startListening({
    matcher: isRejected,
    async effect(action, { condition, dispatch, getState }) {
      if (!isRejected(action) || !action.meta.condition) {
        return;
      }
      const { queryCacheKey, forceRefetch, subscribe } = action.meta
        .arg as QueryThunkArgument;
      const getEntry = () => selectQueries(getState())[queryCacheKey];
      const isRefetch = forceRefetch === true && !subscribe;
      if (
        !isRefetch ||
        getEntry()?.status !== 'pending' ||
        staleCacheKeys.has(queryCacheKey)
      ) {
        return;
      }
      staleCacheKeys.add(queryCacheKey);
      await condition(() => getEntry()?.status !== 'pending');
      staleCacheKeys.delete(queryCacheKey);
      const entry = getEntry();
      if (entry?.status === 'fulfilled') {
        dispatch(refetchQuery(entry));
      }
    },
  });
}
