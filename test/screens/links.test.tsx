import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fakeAdapters } from '@/dev/adapters';
import { clearSession, startSession } from '@/lib/api/session';
import { usePreferences } from '@/lib/stores/preferences';

import { buildPage } from '../fake-api/factories';
import { FakeApi } from '../fake-api/server';
import { renderApp } from '../support/render-app';

function createApi(access) {
  return new FakeApi(access).on('GET /me/access-log', () => buildPage([]));
}

async function signIn(app, api) {
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  await act(() => startSession(api.issueTokens()));
}

async function openLinkAndSignIn(api, link) {
  const app = await renderApp(api, link, { signedIn: false });
  await signIn(app, api);
  return app;
}

beforeEach(() => usePreferences.setState({ introductionSeen: true }));

it('opens a link after signing in, above Home', async () => {
  const app = await openLinkAndSignIn(createApi('resident'), '/entry/history');
  await screen.findByText('My access history');

  act(() => router.back());

  expect(app.getPathname()).toBe('/');
});

it('opens a link that arrives on the sign-in screen', async () => {
  const api = createApi('resident');
  const app = await renderApp(api, '/sign-in', { signedIn: false });
  await screen.findByRole('button', { name: 'Sign in' });
  act(() => router.navigate('/entry/history'));

  await signIn(app, api);

  expect(await screen.findByText('My access history')).toBeOnTheScreen();
});

it('keeps the code of an invitation link for a new account', async () => {
  await openLinkAndSignIn(createApi('user'), '/invitation?code=ABCD-EFGH-JKLM');

  expect(await screen.findByDisplayValue('ABCD-EFGH-JKLM')).toBeOnTheScreen();
});

it('does not show a linked resident screen to an applicant', async () => {
  const api = createApi('applicant');

  const app = await openLinkAndSignIn(api, '/entry/history');

  await waitFor(() => expect(app.getPathname()).toMatch(/^\/entry/));
  expect(api.getRequests('GET /me/access-log')).toEqual([]);
});

it('does not return to the screen on which the user signed out', async () => {
  const api = createApi('resident');
  const app = await renderApp(api, '/entry/history');
  await screen.findByText('My access history');
  await act(clearSession);

  await signIn(app, api);

  await screen.findByText('No notices yet');
  expect(app.getPathname()).toBe('/');
});

it.each([
  ['/entry/history', '/entry/history'],
  ['//example.test/entry', '/'],
])('for the notification link %s, ends at %s', async (link, expectedPath) => {
  const subscribeToTaps = (onTap) => {
    onTap(link);
    return () => undefined;
  };
  const notifications = { ...fakeAdapters.notifications, subscribeToTaps };

  const app = await renderApp(createApi('resident'), '/', { adapters: { notifications } });

  await screen.findByText('No notices yet', { includeHiddenElements: true });
  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
});
