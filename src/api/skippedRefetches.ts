import { isRejected } from '@reduxjs/toolkit';
import type { StartAppListening } from '../store/createAppStore';
import { isAccessError } from './errors';
import { refetchQuery, selectQueries } from './queryEntries';

interface QueryThunkArgument {
  queryCacheKey: string;
  forceRefetch?: boolean | number;
  subscribe?: boolean;
}

/**
 * RTK Query skips a refetch on focus or on reconnection while the query's request is running,
 * although that request can predate a change or be lost. This refetches once it has ended.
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
      if (entry && !isAccessError(entry.error)) {
        dispatch(refetchQuery(entry));
      }
    },
  });
}
