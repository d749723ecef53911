import { create, isAxiosError, isCancel, type InternalAxiosRequestConfig } from 'axios';

import { client } from '@/api/generated/client.gen';

import { markServerReachable, markServerUnreachable } from './connectivity';
import { toApiError } from './errors';
import { getLanguage } from './i18n';
import { clearSession, getAuthorizationHeader } from './session';

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

// A late 401 for an earlier account's token must not end the current session.
function usesCurrentToken(request: InternalAxiosRequestConfig | undefined): boolean {
  const authorization = getAuthorizationHeader();
  return authorization !== undefined && request?.headers.get('Authorization') === authorization;
}

httpClient.interceptors.request.use((request) => {
  request.headers.set('Accept-Language', getLanguage());
  request.headers.set('Authorization', getAuthorizationHeader());
  return request;
});

httpClient.interceptors.response.use(
  (response) => {
    markServerReachable();
    return response;
  },
  async (error: Error) => {
    if (!isAxiosError(error)) throw error;
    const apiError = toApiError(error);
    const request = error.config;
    if (isCancel(error)) throw apiError;
    if (apiError.isUnreachable) markServerUnreachable();
    else markServerReachable();
    if (apiError.status === 401 && usesCurrentToken(request)) await clearSession();
    throw apiError;
  },
);

export function configureApiClient(baseURL: string): void {
  client.setConfig({ baseURL, axios: httpClient });
}
