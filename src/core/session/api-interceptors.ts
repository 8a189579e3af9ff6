import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
  isAxiosError,
  isCancel,
} from 'axios';

import { getSelectedCompany, getSession, setOffline } from '@/store';

import { expireSession, refreshCompaniesSilently } from './session';
import { apiClient, buildAccessHeaders, toApiError, UNREACHABLE_CODE } from '../api';

const OUTAGE_CODES = [UNREACHABLE_CODE, 'database_unavailable'];
const ACCESS_CHANGE_CODES = ['not_a_member', 'role_forbidden', 'module_disabled'];

/** Adds the current session and company, unless the request names its own. */
function addAccessHeaders(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const session = getSession();
  if (session) {
    request.headers.set(buildAccessHeaders(session.token, getSelectedCompany()?.id), false);
  }
  return request;
}

/** A captive portal answers 200 without the server's request id; that must not acknowledge a write. */
function requireServerResponse(response: AxiosResponse): AxiosResponse {
  const isFromServer = Boolean(response.headers['x-request-id']);
  setOffline(!isFromServer);
  if (!isFromServer) {
    throw new AxiosError(
      'response has no X-Request-Id header',
      AxiosError.ERR_BAD_RESPONSE,
      response.config,
    );
  }
  return response;
}

function observeFailure(error: unknown): never {
  if (isAxiosError(error) && !isCancel(error as unknown)) {
    const { code } = toApiError(error);
    setOffline(OUTAGE_CODES.includes(code));
    if (code === 'unauthenticated') {
      expireSession(String(error.config?.headers.Authorization).replace('Bearer ', ''));
    } else if (ACCESS_CHANGE_CODES.includes(code)) {
      void refreshCompaniesSilently();
    }
  }
  throw error;
}

/** Returns the function that removes the interceptors. */
export function configureApiClient(apiUrl: string): () => void {
  apiClient.defaults.baseURL = apiUrl.replace(/\/+$/, '');
  apiClient.interceptors.request.use(addAccessHeaders, null, { synchronous: true });
  apiClient.interceptors.response.use(requireServerResponse, observeFailure);
  return () => {
    apiClient.interceptors.request.clear();
    apiClient.interceptors.response.clear();
  };
}

export function getApiUrl(): string {
  return apiClient.defaults.baseURL ?? '';
}
