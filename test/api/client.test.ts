import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { sendRequest } from '@/lib/api/client';
import { restoreSession, useSession } from '@/lib/api/session';

import { FakeApi, Refusal } from '../fake-api/server';

function signIn(tokens) {
  const storage = { read: async () => tokens, write: jest.fn(), clear: jest.fn() };
  restoreSession(storage);
  return storage;
}

/** An API that refuses the returned tokens' access token with 401. */
function createApiWithRevokedToken() {
  const api = new FakeApi();
  const tokens = api.issueTokens();
  api.on('GET /me', ({ accessToken }) =>
    accessToken === tokens.accessToken ? Promise.reject(new Refusal(401, 'unauthenticated')) : {},
  );
  return { api, storage: signIn(tokens) };
}

const getProfile = () => sendRequest({ method: 'GET', url: '/me' });

afterEach(() => onlineManager.setOnline(true));

it('shares one refresh between concurrent 401s', async () => {
  const { api } = createApiWithRevokedToken();

  await Promise.all([getProfile(), getProfile(), getProfile()]);

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('refreshes before the request when the token is about to expire', async () => {
  const api = new FakeApi();
  signIn(api.issueTokens(30));

  await getProfile();

  expect(api.requests.map(({ route }) => route)).toEqual(['POST /auth/refresh', 'GET /me']);
});

it('signs out and clears the stored tokens when the refresh is refused', async () => {
  const { api, storage } = createApiWithRevokedToken();
  api.on('POST /auth/refresh', () => Promise.reject(new Refusal(401, 'invalid_refresh_token')));

  await expect(getProfile()).rejects.toMatchObject({ status: 401 });

  expect(useSession.getState().status).toBe('signedOut');
  expect(storage.clear).toHaveBeenCalled();
});

it('stays signed in when the refresh times out', async () => {
  const { api } = createApiWithRevokedToken();
  api.on('POST /auth/refresh', () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')));

  await expect(getProfile()).rejects.toMatchObject({ code: 'timeout' });

  expect(useSession.getState().status).toBe('signedIn');
});

it('refuses a write offline without sending it', async () => {
  const api = new FakeApi();
  signIn(api.issueTokens());
  onlineManager.setOnline(false);

  await expect(sendRequest({ method: 'POST', url: '/notices' })).rejects.toMatchObject({ code: 'offline' });

  expect(api.requests).toEqual([]);
});
