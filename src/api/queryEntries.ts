import type { AppThunk, RootState } from '../store/createAppStore';
import { baseApi } from './baseApi';

export interface QueryEntry {
  endpointName: string;
  originalArgs?: object;
  status: string;
  data?: unknown;
  error?: unknown;
}

/** RTK Query types these by endpoint. Listeners handle every endpoint alike. */
interface UntypedApi {
  util: {
    patchQueryData(name: string, args: unknown, patches: object[]): AppThunk;
  };
  endpoints: Record<
    string,
    {
      initiate(
        args: unknown,
        options: { subscribe: boolean; forceRefetch: boolean },
      ): AppThunk<Promise<{ isError: boolean }>>;
    }
  >;
}

const untypedApi = baseApi as unknown as UntypedApi;

export function selectQueries(
  state: RootState,
): Partial<Record<string, QueryEntry>> {
  return state.api.queries as Partial<Record<string, QueryEntry>>;
}

/** Replaces the entry's data and leaves its request running. */
export function setQueryData(entry: QueryEntry, data: unknown): AppThunk {
  return untypedApi.util.patchQueryData(
    entry.endpointName,
    entry.originalArgs,
    [{ op: 'replace', path: [], value: data }],
  );
}

export function refetchQuery(
  entry: QueryEntry,
): AppThunk<Promise<{ isError: boolean }>> {
  return untypedApi.endpoints[entry.endpointName].initiate(entry.originalArgs, {
    subscribe: false,
    forceRefetch: true,
  });
}
