import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import queryString from 'query-string';
import type { Services } from '../services';
import type { LocationState } from '../store/locationSlice';
import { sessionEnded, type SessionState } from '../store/sessionSlice';

const REQUEST_TIMEOUT_MS = 15_000;

interface RequestState {
  session: SessionState;
  location: LocationState;
}

/** Sends the session token and the current position, and ends the session on a 401. */
export const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  FetchBaseQueryError
> = async (args, api, extraOptions) => {
  const getState = api.getState as () => RequestState;
  const { session, location } = getState();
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
  if (
    result.error?.status === 401 &&
    token &&
    token === getState().session.grant?.token
  ) {
    api.dispatch(sessionEnded('expired'));
  }
  return result;
};
