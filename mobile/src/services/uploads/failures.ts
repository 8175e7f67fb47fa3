import { ApiError, type ApiErrorCode } from '../apiError';

const TRANSIENT_ERROR_CODES: readonly ApiErrorCode[] = [
  'network',
  'timeout',
  'unauthenticated',
  'daily_limit_reached',
  'internal_error',
  'database_unavailable',
  'media_unavailable',
];

/** A failure on the phone itself, such as a full disk, counts as `internal_error`. */
export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** Whether the same request can succeed later. */
export function isTransientError(code: ApiErrorCode): boolean {
  return TRANSIENT_ERROR_CODES.includes(code);
}
