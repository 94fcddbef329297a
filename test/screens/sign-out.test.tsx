import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeAdapters } from '@/dev/adapters';
import { useSession } from '@/lib/api/session';

import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp, setOnline } from '../support/render-app';

const { tokenStorage } = fakeAdapters;
const LOGOUT_ROUTE = 'POST /auth/logout';

function createApi() {
  return new FakeApi('user').on(LOGOUT_ROUTE, () => undefined);
}

async function signOutOffline(api) {
  await renderApp(api, '/account');
  const row = await screen.findByRole('button', { name: /Sign out/ });
  await setOnline(false);
  fireEvent.press(row);
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByRole('button', { name: 'Get started' });
}

async function relaunchSignedOut(api) {
  await tokenStorage.write({ ...api.issueTokens(), isSignedOut: true });
  await renderApp(api, '/sign-in', { signedIn: false });
}

it('signs out at once while offline', async () => {
  await signOutOffline(createApi());

  expect(useSession.getState()).toMatchObject({ status: 'signedOut', tokens: undefined });
});

it('revokes the login session when the phone is online again', async () => {
  const api = createApi();
  await signOutOffline(api);

  await setOnline(true);

  await waitFor(() => expect(api.getRequests(LOGOUT_ROUTE)[0]?.accessToken).toBeDefined());
});

it('deletes the stored tokens after revoking them at the next launch', async () => {
  const api = createApi();

  await relaunchSignedOut(api);

  await waitFor(async () => expect(await tokenStorage.read()).toBeUndefined());
  expect(api.getRequests(LOGOUT_ROUTE)).toHaveLength(1);
});

it('deletes the stored tokens of a login session that the server no longer has', async () => {
  const api = createApi().on('POST /auth/refresh', () => Promise.reject(new Refusal(401, 'invalid_refresh_token')));

  await relaunchSignedOut(api);

  await waitFor(async () => expect(await tokenStorage.read()).toBeUndefined());
});

it('repeats a failed revocation before the next sign-in', async () => {
  const api = createApi().on(LOGOUT_ROUTE, () => Promise.reject(new Refusal(503, 'unavailable')));
  await relaunchSignedOut(api);
  await waitFor(() => expect(api.getRequests(LOGOUT_ROUTE)).toHaveLength(1));
  api.on(LOGOUT_ROUTE, () => undefined).on('POST /auth/login', () => api.issueTokens());
  fireEvent.changeText(await screen.findByLabelText('Email'), 'sol@example.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await screen.findByText('Join Complex');
  expect(api.getRequests(LOGOUT_ROUTE)).toHaveLength(2);
});
