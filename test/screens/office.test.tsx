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
  needsHouseholdChoice: true,
  occupantNames: ['박준호'],
  createdAt: '2027-03-09T01:00:00Z',
};
const APPROVAL_ROUTE = 'POST /members/:id/approval';

function createApprovalApi() {
  const household = { id: 'household-1', status: 'current', members: [{ id: 'member-2', name: '박준호' }] };
  return new FakeApi('manager')
    .on('GET /members/:id', () => ({ ...request, households: [household] }))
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

it('rejects a request from its own screen', async () => {
  const api = createApprovalApi().on('POST /members/:id/rejection', () => undefined);
  await renderApp(api, '/manager/members/member-1');

  fireEvent.press(await screen.findByRole('button', { name: 'Reject' }));
  fireEvent.changeText(await screen.findByLabelText('Reason'), '명부에 없어요');
  fireEvent.press(screen.getAllByRole('button', { name: 'Reject' }).at(-1));

  await waitFor(() =>
    expect(api.getRequests('POST /members/:id/rejection')[0]?.body).toEqual({ reason: '명부에 없어요' }),
  );
});

describe('a support ticket that failed', () => {
  async function resendTicket(text) {
    const api = new FakeApi('applicant').on('POST /support-tickets', () =>
      Promise.reject(new Refusal(503, 'unavailable')),
    );
    await renderApp(api, '/account/support/new');
    fireEvent.changeText(await screen.findByLabelText('What happened?'), '알림이 오지 않아요');
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await screen.findByText(/unavailable right now/);

    if (text) fireEvent.changeText(screen.getByLabelText('What happened?'), text);
    fireEvent.press(await screen.findByRole('button', { name: 'Send', disabled: false }));

    await waitFor(() => expect(api.getRequests('POST /support-tickets')).toHaveLength(2));
    return api.getRequests('POST /support-tickets').map(({ body }) => body);
  }

  it('keeps its text and id', async () => {
    const [first, second] = await resendTicket(undefined);

    expect(second).toEqual(first);
  });

  it('gets a new id when it is reworded', async () => {
    const [first, second] = await resendTicket('공지 알림이 오지 않아요');

    expect(second.id).not.toBe(first.id);
  });
});

it('draws the setup checklist from the Home response', async () => {
  const api = new FakeApi('manager');
  api.home.setup = { hasUnits: true, hasOfficePhone: false, hasInvitedResidents: false };

  await renderApp(api, '/');

  expect(await screen.findByText('1 of 3 steps done')).toBeOnTheScreen();
});

it('leads from the letters of an empty complex to adding units', async () => {
  const api = new FakeApi('manager').on('GET /complexes/:id/buildings', () => ({ items: [] }));
  const app = await renderApp(api, '/manager/invitations');

  fireEvent.press(await screen.findByRole('button', { name: 'Add units' }));

  await waitFor(() => expect(app.getPathname()).toBe('/manager/units'));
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
