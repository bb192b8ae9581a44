import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {ApiClient, ApiRequest} from './ApiClient';
import type {ApiError} from './apiError';

const executeRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = (
  request,
  {signal, extra},
) =>
  (extra as {apiClient: ApiClient}).apiClient.sendRequest({signal, ...request});

/** generatedApi.ts injects the endpoints. */
export const baseApi = createApi({
  baseQuery: executeRequest,
  // The default defers every refetch while any request, such as a rewrite, is pending.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
