import { createAction } from '@reduxjs/toolkit';
import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import queryString from 'query-string';
import type { Services } from '../services';
import { positionRead, type LocationState } from '../store/locationSlice';
import { sessionEnded, type SessionState } from '../store/sessionSlice';
import { isAccessError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const NO_POSITION_ERROR: FetchBaseQueryError = {
  status: 'FETCH_ERROR',
  error: 'isAroundMe=true requires a position',
};

interface RequestState {
  session: SessionState;
  location: LocationState;
}

/** A query got a 403 or a 404. The response cache drops its copies. */
export const queryRefused = createAction<{
  cacheKey: string;
  url: string;
  isNotFound: boolean;
}>('baseQuery/queryRefused');

function getRequestState(api: BaseQueryApi): RequestState {
  return api.getState() as RequestState;
}

/** Waits for the first reading of the position, and returns whether there is a position. */
async function waitForPosition(api: BaseQueryApi): Promise<boolean> {
  if (getRequestState(api).location.status === 'unknown') {
    const { location } = api.extra as Services;
    api.dispatch(positionRead(await location.getCurrentPosition()));
  }
  return getRequestState(api).location.position !== null;
}

/** Sends the session token and the current position, and ends the session on a 401. */
export const baseQuery: BaseQueryFn<
  FetchArgs,
  unknown,
  FetchBaseQueryError
> = async (args, api, extraOptions) => {
  // Without a position the server searches the home town, which would be cached as "Around me".
  if (args.params?.isAroundMe && !(await waitForPosition(api))) {
    return { error: NO_POSITION_ERROR };
  }
  const { session, location } = getRequestState(api);
  const token = session.grant?.token;
  const { position } = location;
  const sendRequest = fetchBaseQuery({
    baseUrl: (api.extra as Services).config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: params =>
      queryString.stringify(params, { skipNull: true }),
    prepareHeaders(headers) {
      if (token) {
        headers.set('Authorization', `Bearer ${token}`);
      }
      // A header keeps the position out of cache keys and out of proxy logs.
      if (position) {
        headers.set('X-Position', `${position.lat},${position.lng}`);
      }
    },
  });

  const result = await sendRequest(args, api, extraOptions);
  if (!token || token !== getRequestState(api).session.grant?.token) {
    return result;
  }
  if (result.error?.status === 401) {
    api.dispatch(sessionEnded('expired'));
  }
  if (api.queryCacheKey && isAccessError(result.error)) {
    api.dispatch(
      queryRefused({
        cacheKey: api.queryCacheKey,
        url: args.url,
        isNotFound: result.error?.status === 404,
      }),
    );
  }
  return result;
};
