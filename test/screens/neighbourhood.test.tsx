import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { useSimulatedDevice } from '@/dev/device';

import { buildHome, buildPage } from '../fake-api/factories';
import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp, setOnline, START_TIME } from '../support/render-app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

function buildStation(name, latitude, chargers) {
  return {
    id: name,
    name,
    latitude,
    longitude: 127.0145,
    address: '',
    hours: '',
    operator: '',
    operatorPhone: '',
    restriction: '',
    freeParking: false,
    updatedAt: START_TIME,
    chargers: chargers.map(([connector, status], index) => ({
      id: `0${index}`,
      connectors: [connector],
      status,
      restricted: false,
    })),
  };
}

const stations = [
  buildStation('Station north', 37.56, [['acSlow', 'available']]),
  buildStation('Station south', 37.545, [
    ['dcCombo', 'inUse'],
    ['acSlow', 'available'],
  ]),
];

function buildChargerApi(items = stations) {
  return new FakeApi().on('GET /charger-stations', () => ({ feedState: 'ready', items }));
}

function listStationNames() {
  return screen.queryAllByText(/^Station /).map((text) => text.props.children);
}

describe('chargers', () => {
  it('sorts stations by distance from the complex without the location permission', async () => {
    await renderApp(buildChargerApi(), '/chargers');

    await waitFor(() => expect(listStationNames()).toEqual(['Station south', 'Station north']));
  });

  it('measures from the phone without sending its position', async () => {
    useSimulatedDevice.setState({
      permissions: { location: 'granted' },
      position: { latitude: 37.5609, longitude: 127.0145 },
    });
    const api = buildChargerApi();

    await renderApp(api, '/chargers');

    expect(await screen.findByText('100m')).toBeOnTheScreen();
    expect(JSON.stringify(api.requests)).not.toContain('37.5609');
  });

  it('counts only the chargers of the chosen connector', async () => {
    await renderApp(buildChargerApi(), '/chargers');

    fireEvent.press(await screen.findByRole('radio', { name: 'DC Combo' }));

    expect(await screen.findByText('0 of 1 available')).toBeOnTheScreen();
    expect(listStationNames()).toEqual(['Station south']);
  });

  it('warns once the data is more than 15 minutes old', async () => {
    await renderApp(buildChargerApi([{ ...stations[0], updatedAt: '2027-03-10T00:46:00Z' }]), '/chargers');
    await screen.findByText('Station north');
    expect(screen.queryByText(/may be outdated/)).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(71_000));

    expect(screen.getByText(/may be outdated/)).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  it('dials a number offline that Home has prefetched', async () => {
    const directory = { officePhone: '02-0000-1000', officeOpensAt: '09:00', officeClosesAt: '18:00', items: [] };
    const api = new FakeApi().on('GET /contacts', () => directory);
    await renderApp(api, '/');
    await waitFor(() => expect(api.getRequests('GET /contacts')).toHaveLength(1));
    await setOnline(false);

    act(() => router.push('/contacts'));
    fireEvent.press(await screen.findByRole('button', { name: /02-0000-1000/ }));

    expect(openURL).toHaveBeenCalledWith('tel:0200001000');
  });
});

describe('shop', () => {
  it('says that the deal of an old link has ended', async () => {
    const api = new FakeApi().on('GET /deals/:id', () => {
      throw new Refusal(404, 'not_found');
    });

    await renderApp(api, '/shop/deal-1');

    expect(await screen.findByText('This deal has ended')).toBeOnTheScreen();
  });
});

describe('parcels', () => {
  it('tells the guard that a household without the app was not notified', async () => {
    const parcel = {
      id: 'parcel-1',
      unit: { building: '101', number: '1203' },
      kind: 'box',
      storageLocation: '경비실',
      memo: '',
      movedOut: false,
      hasMembers: false,
      receivedAt: START_TIME,
    };

    await renderApp(
      new FakeApi('guard').on('GET /parcels', () => buildPage([parcel])),
      '/parcels',
    );

    expect(await screen.findByText('Not in the app: contact them')).toBeOnTheScreen();
  });
});

describe('coupons', () => {
  it('lists a coupon offline that was just claimed at its place', async () => {
    const place = { id: 'place-1', name: '빵집', specialty: '', address: '', phone: '', hours: '' };
    const coupon = { id: 'coupon-1', placeName: '빵집', title: '10% 할인', terms: '', expiryDate: '2027-03-20' };
    const claimedCoupons = [];
    const api = new FakeApi()
      .on('GET /places/:id', () => ({ place, coupons: [coupon] }))
      .on('GET /me/coupons', () => buildPage(claimedCoupons))
      .on('PUT /coupons/:id/claim', () => {
        claimedCoupons.push({ ...coupon, claimedAt: START_TIME, code: 'ABC' });
        return claimedCoupons[0];
      });
    await renderApp(api, '/nearby/place-1');
    fireEvent.press(await screen.findByRole('button', { name: 'Claim' }));
    await waitFor(() => expect(api.getRequests('GET /me/coupons')).toHaveLength(2));

    await setOnline(false);
    await act(async () => router.replace('/coupons'));

    expect(await screen.findByRole('button', { name: 'Show code' })).toBeOnTheScreen();
  });

  it('offers no code for an expired coupon', async () => {
    const coupon = {
      id: 'coupon-1',
      placeName: '빵집',
      title: '10% 할인',
      terms: '',
      expiryDate: '2027-03-09',
      claimedAt: START_TIME,
      code: 'ABC',
    };

    await renderApp(
      new FakeApi().on('GET /me/coupons', () => buildPage([coupon])),
      '/coupons',
    );

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show code' })).toBeNull();
  });
});

describe('fire checklist', () => {
  it('counts the unanswered items when submitted early', async () => {
    const inspection = { id: 'inspection-1', title: '세대점검', dueDate: '2027-03-20', openedAt: START_TIME };
    await renderApp(
      new FakeApi().on('GET /me/fire-inspection', () => ({ inspection, answers: [] })),
      '/fire-inspection/checklist',
    );

    fireEvent.press((await screen.findAllByRole('radio', { name: 'OK' }))[0]);
    fireEvent.press(screen.getByRole('button', { name: 'Submit the checklist' }));

    expect(await screen.findByText('Check the 7 marked fields')).toBeOnTheScreen();
  });
});

describe('shortcut grid', () => {
  it('shows the other functions after expanding', async () => {
    await renderApp(new FakeApi(), '/');
    const expandButton = await screen.findByRole('button', { name: 'All' });
    expect(screen.queryByRole('button', { name: 'My coupons' })).toBeNull();

    fireEvent.press(expandButton);

    expect(screen.getByRole('button', { name: 'My coupons' })).toBeOnTheScreen();
  });

  it('counts the unread notifications of hidden functions on the expand tile', async () => {
    const api = new FakeApi();
    api.home = buildHome({ unreadLinks: ['/shop/deal-1', '/shop/deal-2', '/fire-inspection', '/parcels'] });

    await renderApp(api, '/');

    const expandButton = await screen.findByRole('button', { name: 'All' });
    expect(await within(expandButton).findByText('3')).toBeOnTheScreen();
  });

  it('refuses an eighth shortcut', async () => {
    await renderApp(new FakeApi(), '/shortcuts');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'My coupons' }));

    expect(screen.getByRole('checkbox', { name: 'My coupons' })).not.toBeChecked();
  });
});
