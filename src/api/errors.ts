import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import { ERROR_MESSAGES } from './errorMessages';
import type { ErrorCode, ErrorResponse } from './generated';

const CONNECTION_MESSAGE =
  'This needs a connection. Check your signal and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Try again.';

function isQueryError(error: unknown): error is FetchBaseQueryError {
  return typeof error === 'object' && error !== null && 'status' in error;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isQueryError(error)
    ? (error.data as Partial<ErrorResponse> | undefined)?.code
    : undefined;
}

/** Returns whether the request got no response. */
export function isConnectionError(error: unknown): boolean {
  return (
    isQueryError(error) &&
    (error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR')
  );
}

/** Returns whether the server answered with a 4xx status, so the request changed nothing. */
export function isClientError(error: unknown): boolean {
  return (
    isQueryError(error) &&
    typeof error.status === 'number' &&
    error.status >= 400 &&
    error.status < 500
  );
}

/** Returns whether the server refuses the resource to this user, so no cached copy may show. */
export function isAccessError(error: unknown): boolean {
  return isQueryError(error) && (error.status === 403 || error.status === 404);
}

/** Returns the text that users see for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) {
    return CONNECTION_MESSAGE;
  }
  const code = getErrorCode(error);
  return (code && ERROR_MESSAGES[code]) ?? UNEXPECTED_MESSAGE;
}
