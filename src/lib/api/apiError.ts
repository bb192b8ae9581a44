import type {ErrorBody} from './generatedApi';

/** `network_error` and `timeout` had no response; `unexpected` had none with an `ErrorBody`. */
export type ErrorCode =
  ErrorBody['code'] | 'network_error' | 'timeout' | 'unexpected';

export interface ApiError extends Pick<ErrorBody, 'details' | 'fields'> {
  /** The HTTP status, or null without a response. */
  status: number | null;
  code: ErrorCode;
}

/** For a failure that the app detects itself, and reports like one of the server's. */
export const createApiError = (
  code: ErrorCode,
  overrides: Partial<ApiError> = {},
): ApiError => ({status: null, code, details: {}, fields: [], ...overrides});

export const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' &&
  error !== null &&
  'code' in error &&
  'details' in error;

export const hasErrorCode = (error: unknown, ...codes: ErrorCode[]): boolean =>
  isApiError(error) && codes.includes(error.code);
