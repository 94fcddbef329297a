import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp } from '../support/render-app';

function buildVoteApi(overrides = {}, access = 'resident') {
  return new FakeApi(access).on('GET /votes/:id', () => ({
    id: 'vote-1',
    title: '놀이터 디자인',
    description: '',
    attachmentUrls: [],
    options: ['숲속', '<b>물놀이</b>'],
    status: 'open',
    scope: 'household',
    buildings: [],
    opensAt: '2027-03-01T00:00:00Z',
    closesAt: '2027-03-20T09:00:00Z',
    eligibleCount: 100,
    appBallotCount: 30,
    paperBallotCount: 10,
    ...overrides,
  }));
}

function buildClosedVoteApi(result) {
  return buildVoteApi({ status: 'closed', threshold: 'turnoutOverHalf', result: { invalidCount: 0, ...result } });
}

it('sends a ballot only after the confirmation', async () => {
  const api = buildVoteApi().on('PUT /votes/:id/ballot', () => ({}));
  await renderApp(api, '/votes/vote-1');
  fireEvent.press(await screen.findByText('숲속'));
  fireEvent.press(screen.getByRole('button', { name: 'Vote' }));
  await screen.findByText('Vote for “숲속”?');
  expect(api.getRequests('PUT /votes/:id/ballot')).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));

  await waitFor(() => expect(api.getRequests('PUT /votes/:id/ballot')[0].body).toEqual({ optionIndex: 0 }));
});

it('tells an ineligible resident why and offers no ballot', async () => {
  await renderApp(buildVoteApi({ ineligibility: 'otherBuilding', buildings: ['105'] }), '/votes/vote-1');

  expect(await screen.findByText('This vote is for residents of Bldg 105')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Vote' })).toBeNull();
});

it('reports a tie without a chosen option', async () => {
  await renderApp(
    buildClosedVoteApi({ counts: [20, 20], leadingIndexes: [0, 1], thresholdMet: true }),
    '/votes/vote-1',
  );

  expect(await screen.findAllByText('Tie')).toHaveLength(2);
  expect(screen.queryByText('Chosen')).toBeNull();
});

it('chooses no option when the threshold is not met', async () => {
  await renderApp(buildClosedVoteApi({ counts: [30, 10], leadingIndexes: [0], thresholdMet: false }), '/votes/vote-1');

  expect(await screen.findByText('Turnout over half: not met')).toBeOnTheScreen();
  expect(screen.queryByText('Chosen')).toBeNull();
});

it('prints the record with option text escaped', async () => {
  const record = { releasedAt: '2027-03-09T09:00:00Z', closedBy: '이정훈', buildings: [] };
  const api = buildClosedVoteApi({ counts: [30, 10], leadingIndexes: [0], thresholdMet: false }).on(
    'GET /votes/:id/record',
    () => record,
  );
  const shareHtmlAsPdf = jest.fn();
  await renderApp(api, '/votes/vote-1', { adapters: { files: { shareHtmlAsPdf } } });

  fireEvent.press(await screen.findByRole('button', { name: 'Save or share as PDF' }));

  await waitFor(() => expect(shareHtmlAsPdf).toHaveBeenCalled());
  expect(shareHtmlAsPdf.mock.calls[0][0].html).toMatch(/&lt;b&gt;물놀이.*10 votes \(25\.0%\).*이정훈/s);
});

it('keeps the paper counts and shows the error when their total is refused', async () => {
  const refusal = new Refusal(400, 'paper_count_mismatch', [{ field: 'invalidCount', code: 'paper_count_mismatch' }]);
  const api = buildVoteApi({ status: 'counting' }, 'manager').on('PUT /votes/:id/paper-count', () =>
    Promise.reject(refusal),
  );
  await renderApp(api, '/manager/votes/vote-1/count');
  fireEvent.changeText(await screen.findByLabelText('숲속'), '6');
  fireEvent.changeText(screen.getByLabelText('<b>물놀이</b>'), '3');

  fireEvent.press(screen.getByRole('button', { name: 'Submit the count' }));

  expect(await screen.findByText('Check the marked field')).toBeOnTheScreen();
  expect(screen.getByLabelText('숲속')).toHaveDisplayValue('6');
});
