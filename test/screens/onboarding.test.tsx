import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invitationSchema } from '@/lib/validations/membership';

import { buildPage, buildProfile } from '../fake-api/factories';
import { FakeApi } from '../fake-api/server';
import { renderApp } from '../support/render-app';

const redemption = { code: 'ABCD-EFGH-JKLM', name: '김새봄', phone: '010-0000-0001' };

it('links from Waiting to the contacts', async () => {
  const api = new FakeApi('applicant').on('GET /notices', () => buildPage([]));
  const app = await renderApp(api, '/waiting');

  fireEvent.press(await screen.findByRole('button', { name: /emergency contacts/ }));

  await waitFor(() => expect(app.getPathname()).toBe('/contacts'));
});

it('tells an incoming member when the other features open', async () => {
  const api = new FakeApi();
  api.profile = buildProfile('incoming', { startsAt: '2027-03-19T15:00:00Z' });

  await renderApp(api, '/');

  expect(await screen.findByText(/Everything opens on Sat, Mar 20/)).toBeOnTheScreen();
});

it('clears a move-in year that was chosen by mistake', async () => {
  await renderApp(new FakeApi('user'), '/invitation');
  fireEvent.press(await screen.findByRole('button', { name: 'Move-in year, Choose' }));
  fireEvent.press(await screen.findByText('2025'));

  fireEvent.press(await screen.findByRole('button', { name: 'Clear the move-in month' }));

  expect(await screen.findByRole('button', { name: 'Move-in year, Choose' })).toBeOnTheScreen();
});

it('sends the year and month as one move-in month', () => {
  expect(invitationSchema.parse({ ...redemption, year: '2025', month: '06' })).toEqual({
    ...redemption,
    moveInMonth: '2025-06',
  });
});

it('requires the month once a move-in year is chosen', () => {
  const { error } = invitationSchema.safeParse({ ...redemption, year: '2025', month: '' });

  expect(error.issues.map(({ path }) => path)).toEqual([['month']]);
});
