import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { unitGridSchema } from '@/lib/validations/unit';

import { buildPage } from '../fake-api/factories';
import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp } from '../support/render-app';

const request = {
  id: 'member-1',
  status: 'pending',
  name: '한지우',
  phone: '010-0000-0001',
  unitId: 'unit-1',
  unit: { building: '102', number: '501' },
  relation: 'tenant',
  relationConfirmed: false,
  unitOccupied: true,
  occupantNames: ['박준호'],
  createdAt: '2027-03-09T01:00:00Z',
};
const APPROVAL_ROUTE = 'POST /members/:id/approval';

function createApprovalApi() {
  const household = { id: 'household-1', status: 'current', members: [{ id: 'member-2', name: '박준호' }] };
  return new FakeApi('manager')
    .on('GET /members/:id', () => request)
    .on('GET /units/:id', () => ({ id: 'unit-1', ...request.unit, active: true, households: [household] }))
    .on(APPROVAL_ROUTE, () => undefined);
}

it('requires a household choice for an occupied unit', async () => {
  const api = createApprovalApi();
  await renderApp(api, '/manager/members/member-1');

  fireEvent.press(await screen.findByRole('button', { name: 'Approve' }));

  expect(await screen.findByText('Check the marked field')).toBeOnTheScreen();
  expect(api.getRequests(APPROVAL_ROUTE)).toHaveLength(0);
});

it('approves a new household with its move-in date', async () => {
  const api = createApprovalApi();
  await renderApp(api, '/manager/members/member-1');

  fireEvent.press(await screen.findByRole('radio', { name: /Start a new household/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Move-in date, Choose a date' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Fri, Mar 12' }));
  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  await waitFor(() => expect(api.getRequests(APPROVAL_ROUTE)).toHaveLength(1));
  expect(api.getRequests(APPROVAL_ROUTE)[0].body).toEqual({
    relation: 'tenant',
    household: 'new',
    moveInDate: '2027-03-12',
  });
});

it('searches the audit log by the label of an action', async () => {
  const api = new FakeApi('manager').on('GET /audit-entries', () => buildPage([]));
  await renderApp(api, '/manager/audit');

  fireEvent.changeText(await screen.findByPlaceholderText('Staff, action or subject'), 'removed a guard');

  await waitFor(() => expect(api.getRequests('GET /audit-entries').at(-1).query.actions).toBe('guard_removed'));
});

it('keeps the text and id of a support ticket that failed', async () => {
  const api = new FakeApi('applicant').on('POST /support-tickets', () =>
    Promise.reject(new Refusal(503, 'unavailable')),
  );
  await renderApp(api, '/account/support/new');
  fireEvent.changeText(await screen.findByLabelText('What happened?'), '알림이 오지 않아요');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText(/unavailable right now/);
  fireEvent.press(await screen.findByRole('button', { name: 'Send', disabled: false }));

  await waitFor(() => expect(api.getRequests('POST /support-tickets')).toHaveLength(2));
  const [first, second] = api.getRequests('POST /support-tickets');
  expect(second.body).toEqual(first.body);
});

it('shows the setup checklist to the manager of an empty complex', async () => {
  const api = new FakeApi('manager')
    .on('GET /complexes/:id/buildings', () => ({ items: [] }))
    .on('GET /complex-settings', () => ({ officePhone: '' }));

  await renderApp(api, '/');

  expect(await screen.findByRole('button', { name: /Add your units/ })).toBeOnTheScreen();
});

it.each([
  ['101~103', ['101', '102', '103']],
  ['101동 - 102동, 상가동', ['101', '102', '상가']],
  ['가 나 가', ['가', '나']],
  ['112~101', undefined],
  ['1~99999999', undefined],
])('reads the building list %s', (buildings, expected) => {
  expect(unitGridSchema.safeParse({ buildings, floorCount: 1, lineCount: 1 }).data?.buildings).toEqual(expected);
});
