import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildPage } from '../fake-api/factories';
import { FakeApi } from '../fake-api/server';
import { FakeSocket } from '../fake-api/socket';
import { renderApp } from '../support/render-app';

const notice = { id: 'notice-1', title: '단수 안내', pinned: false, unread: true, publishedAt: '2027-03-09T01:00:00Z' };

it('shows a change that happened between the first response and the live connection', async () => {
  const api = new FakeApi().on('GET /notices', () => buildPage([]));
  await renderApp(api, '/notices');
  await screen.findByText('No notices yet');
  api.on('GET /notices', () => buildPage([notice]));

  await act(async () => api.publishEvent('ready'));

  expect(await screen.findByText('단수 안내')).toBeOnTheScreen();
});

it('shows a change that happened while the first request was running', async () => {
  let sendFirstResponse;
  const api = new FakeApi().on('GET /notices', () => new Promise((resolve) => (sendFirstResponse = resolve)));
  await renderApp(api, '/notices');
  await waitFor(() => expect(sendFirstResponse).toBeDefined());
  api.on('GET /notices', () => buildPage([notice]));

  await act(async () => api.publishEvent('ready'));
  await act(async () => sendFirstResponse(buildPage([])));

  expect(await screen.findByText('단수 안내')).toBeOnTheScreen();
});

it('opens a new connection when the app returns from the background', async () => {
  await renderApp(
    new FakeApi().on('GET /notices', () => buildPage([])),
    '/notices',
  );
  await waitFor(() => expect(FakeSocket.latest).toBeDefined());
  const suspendedSocket = FakeSocket.latest;

  for (const state of ['background', 'active']) {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  }

  await waitFor(() => expect(FakeSocket.latest).not.toBe(suspendedSocket));
});
