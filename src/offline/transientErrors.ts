import type { ErrorCode } from '../api/generated';

/** A queued item that gets one of these stays pending, so the items after it keep their order. */
export const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'unauthenticated',
  'rate_limited',
  'service_unavailable',
];
