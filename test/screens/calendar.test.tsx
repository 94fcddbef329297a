import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../fake-api/server';
import { renderApp } from '../support/render-app';

const pastEvent = { id: 'notice-1', kind: 'notice', date: '2027-03-02', title: '저수조 청소' };
const voteDeadline = {
  id: 'vote-1',
  kind: 'voteDeadline',
  date: '2027-03-17',
  startAt: '2027-03-17T09:00:00Z',
  title: '놀이터 디자인',
};

function buildCalendarApi(items) {
  return new FakeApi().on('GET /calendar', () => ({ items }));
}

it("names an entry's kind and its time in the complex", async () => {
  await renderApp(buildCalendarApi([voteDeadline]), '/calendar');

  expect(await screen.findByText('Vote closes · 18:00')).toBeOnTheScreen();
});

it('lists past entries only after the whole month is chosen', async () => {
  await renderApp(buildCalendarApi([pastEvent, voteDeadline]), '/calendar');
  await screen.findByText(voteDeadline.title);
  expect(screen.queryByText(pastEvent.title)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Whole month' }));

  expect(screen.getByText(pastEvent.title)).toBeOnTheScreen();
});

it('omits an entry of an unknown kind', async () => {
  const unknownEntry = { ...voteDeadline, id: 'other-1', kind: 'unknownKind', title: '새 종류' };

  await renderApp(buildCalendarApi([unknownEntry, voteDeadline]), '/calendar');

  await screen.findByText(voteDeadline.title);
  expect(screen.queryByText(unknownEntry.title)).toBeNull();
});

it('shows a move that a live event reports as approved', async () => {
  const items = [];
  const api = buildCalendarApi(items);
  await renderApp(api, '/calendar');
  await screen.findByText('Nothing is scheduled');

  items.push({ id: 'move-1', kind: 'move', date: '2027-03-20', title: '', block: 'am' });
  await act(async () => api.publishEvent('slots'));

  expect(await screen.findByText('Your move')).toBeOnTheScreen();
});
