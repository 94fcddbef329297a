import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError, hasErrorCode, toApiError } from './error';
import type { Tokens } from './generated/madang.schemas';
import { clearSession, isExpiringSoon, loadTokens, replaceTokens } from './session';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

let pendingRefresh: Promise<string> | undefined;

/** Sends every generated request. Writes are refused offline, and a 401 causes one refresh and one retry. */
export async function sendRequest<Result>(config: AxiosRequestConfig, options?: AxiosRequestConfig): Promise<Result> {
  if (config.method !== 'GET' && !onlineManager.isOnline()) throw new ApiError('offline');
  const timeout = config.data instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const request = { timeout, ...config, ...options };
  const accessToken = await getAccessToken();
  try {
    return await sendWithToken<Result>(request, accessToken);
  } catch (error) {
    if (!accessToken || !(error instanceof ApiError) || error.status !== 401) throw error;
    return sendWithToken<Result>(request, await refreshAccessToken(accessToken));
  }
}

/** The current access token, refreshed first when it is about to expire. Undefined when signed out. */
export async function getAccessToken(): Promise<string | undefined> {
  const tokens = await loadTokens();
  return tokens && isExpiringSoon(tokens) ? refreshAccessToken(tokens.accessToken) : tokens?.accessToken;
}

/** The absolute address of a server path such as `/media/abc.jpg`. */
export function buildApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

async function sendWithToken<Result>(config: AxiosRequestConfig, accessToken?: string): Promise<Result> {
  const authorization = accessToken && { Authorization: `Bearer ${accessToken}` };
  try {
    return (await httpClient.request<Result>({ ...config, headers: { ...config.headers, ...authorization } })).data;
  } catch (error) {
    throw toApiError(error);
  }
}

/** Concurrent callers share one refresh request. */
function refreshAccessToken(staleAccessToken: string): Promise<string> {
  pendingRefresh ??= rotateTokens(staleAccessToken).finally(() => {
    pendingRefresh = undefined;
  });
  return pendingRefresh;
}

async function rotateTokens(staleAccessToken: string): Promise<string> {
  const tokens = await loadTokens();
  if (!tokens) throw new ApiError('unauthenticated', 401);
  if (tokens.accessToken !== staleAccessToken) return tokens.accessToken;
  const { refreshToken } = tokens;
  try {
    const next = await sendWithToken<Tokens>({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
    await replaceTokens(tokens, next);
    return next.accessToken;
  } catch (error) {
    // Only the server's refusal ends the session. A network failure keeps the tokens.
    if (hasErrorCode(error, 'invalid_refresh_token')) await clearSession();
    throw error;
  }
}
