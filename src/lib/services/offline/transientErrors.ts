import type {ApiError} from '../../api/apiError';

/** Whether the server gave no verdict on the request, so that repeating it may succeed. */
export const isTransientError = ({status}: ApiError): boolean =>
  status === null || status === 429 || status >= 500;
