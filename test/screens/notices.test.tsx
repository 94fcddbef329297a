import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '../fake-api/factories';
import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp, setOnline } from '../support/render-app';

const notice = { id: 'notice-1', title: '단수 안내', pinned: true, unread: true, publishedAt: '2027-03-09T01:00:00Z' };

it('keeps cached notices readable offline', async () => {
  const api = new FakeApi().on('GET /notices', () => buildPage([notice]));
  await renderApp(api, '/notices');
  await screen.findByText('단수 안내');

  await setOnline(false);

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByText('단수 안내')).toBeOnTheScreen();
});

it('shows a failed list as an error, not as empty', async () => {
  const api = new FakeApi().on('GET /notices', () => Promise.reject(new Refusal(503, 'unavailable')));

  await renderApp(api, '/notices');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('No notices yet')).toBeNull();
});

it('names the missing fields when a notice is submitted early', async () => {
  await renderApp(new FakeApi('manager'), '/manager/notices/new');

  fireEvent.press(await screen.findByRole('button', { name: 'Publish' }));

  expect(await screen.findByText('Check the 2 marked fields')).toBeOnTheScreen();
});

it('sets the event date from the calendar sheet', async () => {
  await renderApp(new FakeApi('manager'), '/manager/notices/new');

  fireEvent.press(await screen.findByRole('button', { name: 'Event date, Choose a date' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Fri, Mar 12' }));

  expect(await screen.findByRole('button', { name: 'Event date, Fri, Mar 12' })).toBeOnTheScreen();
});
