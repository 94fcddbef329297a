import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeAdapters } from '@/dev/adapters';
import { setPermission } from '@/dev/device';
import { pollInbox } from '@/lib/notifications/alerts';

import { buildHome, buildPage } from '../fake-api/factories';
import { FakeApi } from '../fake-api/server';
import { renderApp, START_TIME } from '../support/render-app';

const item = {
  id: 'notification-1',
  category: 'notices',
  title: { ko: '새 일정', en: 'New schedule' },
  body: { ko: '', en: '' },
  link: '/calendar',
  read: false,
  alerts: true,
  pushed: false,
  deliveredAt: '2027-03-10T00:30:00Z',
};

function createApi(items = [item]) {
  return new FakeApi()
    .on('GET /notifications', () => buildPage(items))
    .on('GET /calendar', () => ({ items: [] }))
    .on('POST /notifications/read', () => undefined);
}

async function pollTwice(items) {
  const present = jest.fn();
  await renderApp(createApi(items), '/notifications');
  await screen.findByText('New schedule');
  const adapters = { ...fakeAdapters, notifications: { ...fakeAdapters.notifications, present } };
  await act(() => pollInbox(adapters).then(() => pollInbox(adapters)));
  return present;
}

it('badges the bell when the permission is denied', async () => {
  const api = createApi();
  api.home = buildHome({ unreadLinks: ['/calendar', '/votes/1'] });
  setPermission('notifications', 'denied');

  await renderApp(api, '/');

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

it('opens the subject of an inbox row', async () => {
  const app = await renderApp(createApi(), '/notifications');

  fireEvent.press(await screen.findByText('New schedule'));

  await waitFor(() => expect(app.getPathname()).toBe('/calendar'));
});

it('marks a notification read when its subject is open', async () => {
  const api = createApi();
  api.home = buildHome({ unreadLinks: ['/calendar'] });

  await renderApp(api, '/calendar');

  await waitFor(() => expect(api.getRequests('POST /notifications/read')[0].body).toEqual({ link: '/calendar' }));
});

it('shows a banner for a notification that arrives live', async () => {
  const api = createApi([{ ...item, deliveredAt: START_TIME }]);
  await renderApp(api, '/');
  await screen.findByText('No notices yet');

  await act(async () => api.publishEvent('notifications'));

  expect(await screen.findByText('New schedule')).toBeOnTheScreen();
});

it('shows no banner for an old unread item when the inbox changes', async () => {
  const api = createApi();
  await renderApp(api, '/');
  await screen.findByText('No notices yet');

  await act(async () => api.publishEvent('notifications'));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('New schedule')).toBeNull();
});

it('raises one local notification per item from the background poll', async () => {
  expect(await pollTwice([item])).toHaveBeenCalledTimes(1);
});

it('raises no local notification for an item that the relay delivered', async () => {
  expect(await pollTwice([{ ...item, pushed: true }])).not.toHaveBeenCalled();
});
