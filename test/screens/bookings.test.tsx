import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../fake-api/factories';
import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp, setOnline } from '../support/render-app';

const facility = {
  id: 'facility-1',
  name: '필라테스',
  location: '2층',
  description: '',
  opensDaysBefore: 7,
  opensAtTime: '09:00',
};

/** A session at 19:00 on the day of START_TIME. */
function buildSession(overrides = {}) {
  return {
    id: 'session-1',
    startAt: '2027-03-10T10:00:00Z',
    endAt: '2027-03-10T10:50:00Z',
    opensAt: '2027-03-03T00:00:00Z',
    cancellableUntil: '2027-03-10T08:00:00Z',
    capacity: 10,
    bookedCount: 4,
    waitingCount: 0,
    ...overrides,
  };
}

function buildFacilityApi(session) {
  return new FakeApi()
    .on('GET /facilities/:id', () => facility)
    .on('GET /facilities/:id/sessions', () => ({ items: [session] }));
}

async function selectSession(api) {
  await renderApp(api, '/facilities/facility-1');
  fireEvent.press(await screen.findByText('19:00 – 19:50'));
}

it('shows the cancellation deadline before booking', async () => {
  await selectSession(buildFacilityApi(buildSession()));

  expect(screen.getByText('You can cancel until Today 17:00')).toBeOnTheScreen();
});

it('opens on today when the next session of the facility has passed', async () => {
  const api = buildFacilityApi(buildSession());
  api.on('GET /facilities/:id', () => ({ ...facility, nextSessionAt: '2027-03-02T10:00:00Z' }));

  await renderApp(api, '/facilities/facility-1');

  expect(await screen.findByRole('tab', { name: /Mar 10/ })).toBeSelected();
});

it('shows an attendee without a name as a former resident unless the office booked', async () => {
  const attendee = { id: 'booking-1', status: 'attended', unit: { building: '101', number: '1203' }, byOffice: false };
  const session = buildSession();
  const roster = { facilityName: '필라테스', session, attendanceOpensAt: session.startAt, attendees: [attendee] };

  await renderApp(
    new FakeApi('manager').on('GET /sessions/:id', () => roster),
    '/manager/sessions/session-1',
  );

  expect(await screen.findByText('Former resident')).toBeOnTheScreen();
});

it('offers the waiting list when the booking is refused as full', async () => {
  const api = buildFacilityApi(buildSession())
    .on('POST /sessions/:id/bookings', () => Promise.reject(new Refusal(409, 'session_full')))
    .on('POST /sessions/:id/waitlist', () => ({ status: 'waiting' }));
  await selectSession(api);

  fireEvent.press(screen.getByRole('button', { name: 'Book 19:00' }));
  await screen.findByText('Full');
  fireEvent.press(screen.getByRole('button', { name: 'Join waiting list' }));

  await waitFor(() => expect(api.getRequests('POST /sessions/:id/waitlist')).toHaveLength(1));
});

it('enables booking when the opening time arrives', async () => {
  await selectSession(buildFacilityApi(buildSession({ opensAt: '2027-03-10T01:01:00Z' })));
  expect(screen.getByRole('button', { name: 'Book 19:00' })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByRole('button', { name: 'Book 19:00' })).toBeEnabled();
});

it('disables cancelling after the deadline', async () => {
  const booking = { id: 'booking-1', status: 'booked' };

  await selectSession(buildFacilityApi(buildSession({ booking, cancellableUntil: '2027-03-10T00:59:00Z' })));

  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});

it('shows the history offline without having opened it before', async () => {
  const booking = { ...buildSession(), facilityName: '자유 수영', location: '', status: 'booked' };
  const api = new FakeApi()
    .on('GET /facilities', () => ({ items: [facility] }))
    .on('GET /bookings', () => buildPage([booking]));
  await renderApp(api, '/facilities');
  await screen.findByText('필라테스');
  await setOnline(false);

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(await screen.findByText('자유 수영')).toBeOnTheScreen();
});

describe('move request', () => {
  const availability = {
    earliestDate: '2027-03-12',
    latestDate: '2028-03-09',
    days: [{ date: '2027-03-12', move: ['pm'], inspection: ['am', 'pm'] }],
  };

  async function selectDate() {
    await renderApp(
      new FakeApi('incoming').on('GET /slot-availability', () => availability),
      '/moves/new',
    );
    fireEvent.press(await screen.findByRole('radio', { name: /Mar 12/ }));
  }

  it('selects the only free block of a date', async () => {
    await selectDate();

    expect(await screen.findByText('Move request for Fri, Mar 12, Afternoon')).toBeOnTheScreen();
  });

  it('clears the block when it is not free for the newly selected kind', async () => {
    await selectDate();
    fireEvent.press(screen.getByRole('tab', { name: 'Inspection' }));
    fireEvent.press(await screen.findByRole('radio', { name: /Morning/ }));

    fireEvent.press(screen.getByRole('tab', { name: 'Move' }));

    expect(await screen.findByRole('radio', { name: /Morning/ })).not.toBeChecked();
  });

  it('explains a month without a free date', async () => {
    const days = [{ date: '2027-03-12', move: [], inspection: ['am'] }];

    await renderApp(
      new FakeApi().on('GET /slot-availability', () => ({ ...availability, days })),
      '/moves/new',
    );

    expect(await screen.findByText(/No date is free this month/)).toBeOnTheScreen();
  });

  it('asks for the ladder truck or the elevator', async () => {
    await selectDate();

    fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

    expect(await screen.findByText('Choose the ladder truck, the elevator or both')).toBeOnTheScreen();
  });
});
