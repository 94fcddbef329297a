import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../fake-api/server';
import { pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/render-app';

it("starts a guard's draft from an unknown plate", async () => {
  const api = new FakeApi('guard').on('POST /complaints', () => undefined);
  await renderApp(api, '/complaints/new?plate=12가3456');
  await typeText('Location', '지하 1층');

  await pressButton('Submit');

  await waitFor(() => expect(api.getRequests('POST /complaints')).toHaveLength(1));
  expect(api.getRequests('POST /complaints')[0].body).toMatchObject({
    plate: '12가3456',
    text: expect.stringContaining('12가 3456'),
  });
});

it("files a resident's report of a plate for their own household", async () => {
  const api = new FakeApi().on('POST /complaints', () => undefined);
  await renderApp(api, '/complaints/new?plate=12가3456');
  await typeText('Location', '지하 1층');

  await pressButton('Submit');

  await waitFor(() => expect(api.getRequests('POST /complaints')).toHaveLength(1));
  const { plate, text } = api.getRequests('POST /complaints')[0].body;
  expect(plate).toBeUndefined();
  expect(text).toContain('12가 3456');
});

it('requires a note to reject', async () => {
  const summary = {
    id: 'complaint-1',
    category: 'defect',
    location: '욕실',
    text: '누수',
    status: 'received',
    plate: '12가3456',
    createdAt: '2027-03-10T00:30:00Z',
  };
  await renderApp(
    new FakeApi('manager').on('GET /complaints/:id', () => ({ summary, photoUrls: [], events: [] })),
    '/complaints/complaint-1',
  );
  await pressButton('Reject');
  await screen.findByText('Reject this request?');

  fireEvent.press(screen.getAllByRole('button', { name: 'Reject' }).at(-1));

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});
