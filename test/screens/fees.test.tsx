import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp, setOnline } from '../support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function buildStatement(summary, details = {}) {
  return {
    summary: { dueDate: '2027-03-31', corrected: false, ...summary },
    lines: [{ label: '일반관리비', amount: summary.total }],
    moveInMonth: false,
    ...details,
  };
}

const february = buildStatement({ month: '2027-02', total: 230_000, difference: 30_000, percentTenths: 150 });
const january = buildStatement({ month: '2027-01', total: 200_000 });

function createApi(statements, bankAccount?) {
  return new FakeApi().on('GET /fee-statements', () => ({ statements, bankAccount }));
}

it('opens the latest month with its difference', async () => {
  await renderApp(createApi([february, january]), '/fees');

  expect(await screen.findByText('+30,000 (+15.0%)')).toBeOnTheScreen();
  await waitFor(() => expect(screen).toHavePathname('/fees/2027-02'));
});

it.each([
  [{ difference: 5000 }, '+5,000 (—)'],
  [{ difference: -1000, percentTenths: -5 }, '-1,000 (-0.5%)'],
  [{ difference: 0, percentTenths: 0 }, '0 (0.0%)'],
])('shows the comparison %j as %s', async (comparison, expected) => {
  await renderApp(createApi([buildStatement({ month: '2027-02', total: 5000, ...comparison })]), '/fees/2027-02');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('shows an earlier month offline', async () => {
  await renderApp(createApi([february, january]), '/fees/2027-02');
  await screen.findByText('Feb fee');
  await setOnline(false);

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('Jan fee')).toBeOnTheScreen();
});

function createPagedApi() {
  return new FakeApi().on('GET /fee-statements', ({ query }) =>
    query.cursor ? { statements: [january], nextCursor: null } : { statements: [february], nextCursor: 'page-2' },
  );
}

it('loads the page of an earlier month that a link opens', async () => {
  await renderApp(createPagedApi(), '/fees/2027-01');

  expect(await screen.findByText('Jan fee')).toBeOnTheScreen();
});

it('reports a failed earlier page instead of a missing statement', async () => {
  const api = new FakeApi().on('GET /fee-statements', ({ query }) =>
    query.cursor ? Promise.reject(new Refusal(500, 'internal')) : { statements: [february], nextCursor: 'page-2' },
  );

  await renderApp(api, '/fees/2027-01');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('shows the statement offline after only Home was opened', async () => {
  const api = createApi([february, january]);
  api.home.fee = february.summary;
  await renderApp(api, '/');
  await waitFor(() => expect(api.getRequests('GET /fee-statements')).not.toHaveLength(0));
  await setOnline(false);

  fireEvent.press(screen.getByText('₩230,000'));

  expect(await screen.findByText('Breakdown')).toBeOnTheScreen();
});

it('describes a larger discount as an increase of that line', async () => {
  const lines = [{ label: '전기할인', amount: -16_000, difference: -6000 }];

  await renderApp(createApi([{ ...february, lines }]), '/fees/2027-02');

  expect(await screen.findByText('전기할인 rose by ₩6,000')).toBeOnTheScreen();
});

it('shows arrears apart from the total', async () => {
  await renderApp(createApi([{ ...february, arrears: 7000, amountDue: 237_000 }]), '/fees/2027-02');

  expect(await screen.findByText("Arrears of ₩7,000 are not part of this month's total")).toBeOnTheScreen();
  expect(screen.getByText('₩237,000')).toBeOnTheScreen();
});

it('copies the account number', async () => {
  await renderApp(
    createApi([february], { bankName: '한빛은행', number: '100-200', holder: '관리사무소' }),
    '/fees/2027-02',
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Copy account number' }));

  expect(await screen.findByText('Account number copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('100-200');
});

it('removes the open statement when its month is withdrawn', async () => {
  const api = createApi([february, january]);
  await renderApp(api, '/fees/2027-02');
  await screen.findByText('Feb fee');

  api.on('GET /fee-statements', () => ({ statements: [january] }));
  await act(async () => api.publishEvent('fees'));

  expect(await screen.findByText('No statement for this month')).toBeOnTheScreen();
});

it('shares a certificate that says it lists billed amounts', async () => {
  const shareHtmlAsPdf = jest.fn(async () => undefined);
  const api = new FakeApi().on('GET /fee-certificate', () => ({
    complexName: '푸른숲 <1단지>',
    complexAddress: '서울',
    officePhone: '',
    unit: { building: '101', number: '1203' },
    memberNames: ['홍길동'],
    months: [{ month: '2027-02', amount: 24_300, partial: true }],
    total: 24_300,
    issueDate: '2027-03-10',
  }));
  await renderApp(api, '/fees/certificate', { adapters: { files: { shareHtmlAsPdf } } });
  const button = await screen.findByRole('button', { name: 'Share as PDF' });

  await act(async () => fireEvent.press(button));

  expect(shareHtmlAsPdf.mock.calls[0][0].html).toMatch(
    /푸른숲 &lt;1단지&gt;.*\*₩24,300.*moved in or out.*amounts that were billed/s,
  );
});
