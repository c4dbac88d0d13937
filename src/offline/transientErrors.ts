import { getErrorCode } from '../api/errors';
import type { ErrorCode } from '../api/generated';

/** A queued item that gets one of these stays pending, so the items after it keep their order. */
export const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'unauthenticated',
  'rate_limited',
  'service_unavailable',
];

/** Returns whether a failed request can succeed unchanged. Without a code, the API did not answer. */
export function isTransientError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === undefined || TRANSIENT_ERROR_CODES.includes(code);
}
