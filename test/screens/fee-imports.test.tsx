import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp } from '../support/render-app';

const preview = {
  id: 'import-1',
  month: '2027-02',
  dueDate: '2027-03-31',
  fileName: 'fees.csv',
  columns: [
    { label: '동호수', role: 'address', sample: '101-101' },
    { label: '청소비', role: 'charge', sample: '500' },
  ],
  householdCount: 1,
  totalAmount: 500,
  errors: [],
  errorCount: 0,
  errorRows: [],
  excludedRows: [],
  warnings: [],
  warningCount: 0,
  revisionNumber: 1,
  addedCount: 1,
  correctedCount: 0,
  notifies: true,
  highestMonth: true,
};

function createApi(overrides = {}) {
  return new FakeApi('manager')
    .on('GET /fee-imports/:id', () => ({ ...preview, ...overrides }))
    .on('PUT /fee-imports/:id', () => preview);
}

it('names the row and column of an error and offers no publication', async () => {
  const errors = [{ row: 5, column: '청소비', code: 'fee_invalid_amount', value: '확인중' }];

  await renderApp(createApi({ errors, errorCount: 1, errorRows: [5] }), '/manager/fees/imports/import-1');

  expect(await screen.findByText('Row 5 · 청소비')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
});

it('excludes one of two conflicting rows', async () => {
  const errors = [5, 9].map((row) => ({ row, column: '동호수', code: 'fee_conflicting_unit' }));
  const api = createApi({ errors, errorCount: 2, errorRows: [5, 9] });
  await renderApp(api, '/manager/fees/imports/import-1');
  const buttons = await screen.findAllByRole('button', { name: 'Exclude' });

  await act(async () => fireEvent.press(buttons[1]));

  expect(api.getRequests('PUT /fee-imports/:id')[0].body.excludedRows).toEqual([9]);
});

it('restores one excluded row', async () => {
  const api = createApi({ excludedRows: [5, 9] });
  await renderApp(api, '/manager/fees/imports/import-1');
  const buttons = await screen.findAllByRole('button', { name: 'Undo' });

  await act(async () => fireEvent.press(buttons[0]));

  expect(api.getRequests('PUT /fee-imports/:id')[0].body.excludedRows).toEqual([9]);
});

it('says that a correction of an earlier month notifies the corrected households', async () => {
  const api = createApi({ highestMonth: false, revisionNumber: 2, correctedCount: 1 });

  await renderApp(api, '/manager/fees/imports/import-1');

  expect(await screen.findByText('Only corrected households are notified')).toBeOnTheScreen();
});

it('sends a corrected role with the other roles unchanged', async () => {
  const api = createApi();
  await renderApp(api, '/manager/fees/imports/import-1/columns');

  fireEvent.press(await screen.findByText('청소비'));
  const option = await screen.findByText('Ignored');
  await act(async () => fireEvent.press(option));

  expect(api.getRequests('PUT /fee-imports/:id')[0].body.roles).toEqual(['address', 'ignored']);
});

it('moves the due date with the billing month', async () => {
  await renderApp(createApi(), '/manager/fees/upload');

  fireEvent.press(await screen.findByRole('button', { name: 'Billing month, February 2027' }));
  fireEvent.press(await screen.findByText('January 2027'));

  expect(await screen.findByRole('button', { name: 'Due date, Sun, Feb 28' })).toBeOnTheScreen();
});

it('keeps the chosen file and names the row when the server refuses it', async () => {
  const code = 'spreadsheet_malformed_quotes';
  const refusal = new Refusal(400, code, [
    { field: 'file', code },
    { field: 'rows.7', code },
  ]);
  const files = {
    pickDocument: async () => ({ uri: 'file:///fees.csv', name: 'fees.csv' }),
    toUploadPart: async () => 'content',
  };
  await renderApp(
    createApi().on('POST /fee-imports', () => Promise.reject(refusal)),
    '/manager/fees/upload',
    { adapters: { files } },
  );
  fireEvent.press(await screen.findByText('Choose a file'));
  await screen.findByText('fees.csv');

  fireEvent.press(screen.getByRole('button', { name: 'Preview' }));

  expect(await screen.findByText(/^Row 7: A quotation mark/)).toBeOnTheScreen();
  expect(screen.getByText('fees.csv')).toBeOnTheScreen();
});
