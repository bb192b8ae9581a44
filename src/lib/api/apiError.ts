import type {ErrorBody} from './generatedApi';

/** `network_error` and `timeout` had no response; `unexpected` had none with an `ErrorBody`. */
export type ErrorCode =
  ErrorBody['code'] | 'network_error' | 'timeout' | 'unexpected';

export interface ApiError extends Pick<ErrorBody, 'details' | 'fields'> {
  /** The HTTP status, or null without a response. */
  status: number | null;
  code: ErrorCode;
}

export const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' &&
  error !== null &&
  'code' in error &&
  'details' in error;

export const hasErrorCode = (error: unknown, ...codes: ErrorCode[]): boolean =>
  isApiError(error) && codes.includes(error.code);
