import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { type AxiosProgressEvent } from 'axios';

import type { Services } from '../services';
import { toApiError, type ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
  body?: unknown;
  timeoutMs?: number;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

export type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;

/** Joins arrays with commas, as the server expects, and omits empty ones. */
function flattenParams(params: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.join(',') || undefined : value,
    ]),
  );
}

/** Reads are conditional: the HTTP caches of Android and iOS revalidate them by their ETags. */
export const axiosBaseQuery: ApiBaseQuery = async (request, { signal, extra }) => {
  try {
    const response = await axios.request({
      baseURL: (extra as Services).apiBaseUrl,
      url: request.url,
      method: request.method ?? 'GET',
      params: flattenParams(request.params ?? {}),
      headers: request.headers,
      data: request.body,
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      onUploadProgress: request.onUploadProgress,
      // A captive portal answers 200 with HTML; that must fail instead of becoming data.
      responseType: 'json',
      transitional: { silentJSONParsing: false },
      signal,
    });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};
