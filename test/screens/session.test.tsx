import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { getAccountValue, setAccountValue } from '@/lib/stores/account-storage';

import { buildPage, buildProfile } from '../fake-api/factories';
import { FakeApi, Refusal } from '../fake-api/server';
import { FakeSocket } from '../fake-api/socket';
import { renderApp } from '../support/render-app';

async function changeAccess(api, access) {
  api.profile = buildProfile(access);
  await act(async () => FakeSocket.latest.onclose({ code: 4001 }));
}

it('starts a fresh install on the introduction', async () => {
  await renderApp(new FakeApi(), '/', { signedIn: false });

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('keeps the typed email after a refused sign-in', async () => {
  const api = new FakeApi().on('POST /auth/login', () => Promise.reject(new Refusal(401, 'invalid_credentials')));
  await renderApp(api, '/sign-in', { signedIn: false });
  fireEvent.changeText(await screen.findByLabelText('Email'), 'sol@example.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('The email or password is incorrect')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sol@example.test');
});

it('moves from Waiting to Home on approval', async () => {
  const api = new FakeApi('applicant').on('GET /notices', () => buildPage([]));
  const app = await renderApp(api, '/');
  await screen.findByText('Pending');

  await changeAccess(api, 'resident');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

it('shows the verification screen after an unverified 403', async () => {
  const api = new FakeApi().on('GET /notices', () => {
    api.profile = buildProfile('user');
    throw new Refusal(403, 'verification_required');
  });

  await renderApp(api, '/notices');

  expect(await screen.findByRole('button', { name: 'See my status' })).toBeOnTheScreen();
});

it('discards drafts when the membership ends', async () => {
  const api = new FakeApi();
  await renderApp(api, '/');
  await screen.findByText('No notices yet');
  await act(async () => setAccountValue('draft', 'text'));

  await changeAccess(api, 'user');

  await waitFor(() => expect(getAccountValue('draft')).toBeUndefined());
});

it('shows a banner and the state card when the server times out', async () => {
  const api = new FakeApi().on('GET /notices', () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')));

  await renderApp(api, '/notices');

  await waitFor(() => expect(screen.getAllByText('The server is not responding')).toHaveLength(2));
});

it('sends the token in the first message, not in the socket address', async () => {
  await renderApp(new FakeApi(), '/');
  await screen.findByText('No notices yet');

  FakeSocket.latest.onopen();

  expect(FakeSocket.latest.url).toBe('ws://madang.test/live');
  expect(FakeSocket.latest.sent).toEqual([{ token: expect.stringContaining('.signature') }]);
});

it('asks before discarding an edited form', async () => {
  await renderApp(new FakeApi(), '/account');
  fireEvent.press(await screen.findByText('Change password'));
  fireEvent.changeText(await screen.findByLabelText('Current password'), 'typed');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
