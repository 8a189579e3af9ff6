import axios, { type AxiosRequestConfig } from 'axios';

import { toApiError } from './api-error';

export type RequestOptions = AxiosRequestConfig;

/** `core/session/api-interceptors.ts` adds the base URL, the token and the company. */
export const apiClient = axios.create({ timeout: 20_000 });

/** The transport of every generated operation. Rejects with an `ApiError`. */
export async function sendRequest<Body>(
  request: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<Body> {
  try {
    const headers = { ...request.headers, ...options?.headers };
    return (await apiClient.request<Body>({ ...request, ...options, headers })).data;
  } catch (error) {
    throw toApiError(error);
  }
}

export function buildAccessHeaders(token: string, companyId?: string): Record<string, string> {
  return { Authorization: `Bearer ${token}`, ...(companyId && { 'X-Company-Id': companyId }) };
}
