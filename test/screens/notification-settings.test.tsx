import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../fake-api/server';
import { renderApp } from '../support/render-app';

const SAVE_ROUTE = 'PUT /me/notification-settings';

it('sends a second change only after the first is saved', async () => {
  let finishSave;
  const api = new FakeApi()
    .on('GET /me/notification-settings', () => ({ enabledCategories: [] }))
    .on(SAVE_ROUTE, () => new Promise((resolve) => (finishSave = resolve)));
  await renderApp(api, '/notifications/settings');

  fireEvent.press(await screen.findByRole('switch', { name: 'Benefits' }));
  fireEvent.press(await screen.findByRole('switch', { name: 'Benefits', checked: true }));
  await screen.findByRole('switch', { name: 'Benefits', checked: false });
  expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1);
  await act(async () => finishSave());

  await waitFor(() =>
    expect(api.getRequests(SAVE_ROUTE).map(({ body }) => body.enabledCategories)).toEqual([['benefits'], []]),
  );
});
