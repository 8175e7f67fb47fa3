import type { TFunction } from 'i18next';

import type { ErrorCode, ErrorResponse } from '../types/api';

/** The server's codes, and two for requests that received no response. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout';

/** The rejection of every API call and file transfer. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, or null without a response. */
    readonly status: number | null = null,
    readonly field: string | null = null,
  ) {
    super(`API request failed: code=${code}, status=${status}`);
  }
}

/** `body` is not an `ErrorResponse` when a proxy has answered instead of the server. */
export function createResponseError(status: number, body: unknown): ApiError {
  const response = body as Partial<ErrorResponse> | null | undefined;
  return new ApiError(response?.code ?? 'internal_error', status, response?.field);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** A rejection handler for a request whose resource may not exist. */
export function ignoreNotFound(error: unknown): null {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
  return null;
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  return error instanceof ApiError ? t([`errors.${error.code}`, 'errors.unexpected']) : t('errors.unexpected');
}
