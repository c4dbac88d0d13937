import { useEffect, useRef } from 'react';
import {
  generatedApi,
  type OwnRunCategory,
  type RunSummary,
} from '../api/generated';
import { useOwnRunPagesInfiniteQuery } from '../api/runPages';
import { useAppDispatch } from '../store/hooks';

/** Returns a value that changes with the run, but not with the viewer's position. */
function buildFingerprint(run: RunSummary): string {
  return JSON.stringify({ ...run, distanceFromOriginM: undefined });
}

/** Keeps the first page of a My runs category, and each of its runs' details, in the cache. */
export function useJoinedRunPrefetch(category: OwnRunCategory): void {
  const dispatch = useAppDispatch();
  const { currentData, isFetching, isError } = useOwnRunPagesInfiniteQuery({
    category,
  });
  const runs = isFetching || isError ? undefined : currentData?.pages[0].items;
  const fingerprintsByRunId = useRef(new Map<string, string>()).current;

  useEffect(() => {
    if (!runs) {
      return;
    }
    const fetchRun = (runId: string) =>
      dispatch(
        generatedApi.endpoints.getRun.initiate(
          { runId },
          { subscribe: false, forceRefetch: true },
        ),
      );
    // A run that left the list may be hidden now. Its 404 then removes the cached copies.
    for (const runId of fingerprintsByRunId.keys()) {
      if (!runs.some(run => run.id === runId)) {
        fingerprintsByRunId.delete(runId);
        fetchRun(runId);
      }
    }
    runs.forEach(async run => {
      const fingerprint = buildFingerprint(run);
      if (fingerprintsByRunId.get(run.id) !== fingerprint) {
        const { isSuccess } = await fetchRun(run.id);
        if (isSuccess) {
          fingerprintsByRunId.set(run.id, fingerprint);
        }
      }
    });
  }, [dispatch, fingerprintsByRunId, runs]);
}
