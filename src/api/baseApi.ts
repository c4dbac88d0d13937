import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/**
 * generated.ts injects the endpoints. An operation's OpenAPI tags are its cache tags: a GET
 * provides them and any other method invalidates them.
 */
export const baseApi = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  // By default one slow request would hold back every invalidation.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
