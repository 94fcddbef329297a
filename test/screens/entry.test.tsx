import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeAdapters } from '@/dev/adapters';
import { useSimulatedBeacons } from '@/dev/adapters/entry';
import { positions, useSimulatedDevice } from '@/dev/device';
import { queryClient } from '@/lib/api/query-client';
import { useOpeningStore } from '@/lib/entry/opening';
import { setEntryValue } from '@/lib/entry/storage';

import { buildHome } from '../fake-api/factories';
import { FakeApi } from '../fake-api/server';
import { renderApp } from '../support/render-app';

const OPEN_ROUTE = 'POST /doors/:id/open';
const lobby = {
  id: 'lobby',
  name: '101동 공동현관',
  building: '101',
  beaconId: 'a1',
  rssiThreshold: -70,
  elevatorFloor: 12,
};
const gate = { id: 'gate', name: '후문', beaconId: 'b2', rssiThreshold: -70 };

function createApi(doors = [lobby, gate]) {
  const api = new FakeApi()
    .on('GET /doors', () => ({ items: doors, complexPositions: [positions.inside] }))
    .on(OPEN_ROUTE, () => ({ result: 'opened', elevatorFloor: 12 }));
  api.home = buildHome({ doors });
  return api;
}

function grantPermissions() {
  useSimulatedDevice.setState({ permissions: { bluetooth: 'granted', location: 'granted' } });
}

function listOpenedDoorIds(api) {
  return api.getRequests(OPEN_ROUTE).map(({ params }) => params.id);
}

beforeEach(() => {
  useSimulatedBeacons.setState(useSimulatedBeacons.getInitialState());
  useOpeningStore.setState({ opening: undefined });
});

it('opens the door in range with one tap on Home', async () => {
  const api = createApi();
  grantPermissions();
  useSimulatedBeacons.setState({ signals: { b2: -55 } });
  await renderApp(api, '/');

  fireEvent.press(await screen.findByRole('button', { name: /Open door, 후문 · Nearby/ }));

  await screen.findByText('Opened');
  expect(listOpenedDoorIds(api)).toEqual(['gate']);
});

it('confirms the last used door from the cached Home while the new one is loading', async () => {
  const api = createApi().on('GET /home', () => new Promise(() => undefined));
  queryClient.setQueryData(['home'], api.home, { updatedAt: 1 });
  setEntryValue('lastDoorId', 'gate');
  await renderApp(api, '/');

  fireEvent.press(await screen.findByRole('button', { name: /Open door/ }));
  expect(listOpenedDoorIds(api)).toEqual([]);
  fireEvent.press(await screen.findByRole('button', { name: 'Open 후문' }));

  await screen.findByText('Opened');
  expect(listOpenedDoorIds(api)).toEqual(['gate']);
});

it('shows no button on Home once the complex has no doors', async () => {
  const api = createApi([]);
  api.home.notices = [{ id: 'notice-1', title: '단수 안내', publishedAt: '2027-03-09T01:00:00Z' }];
  setEntryValue('doors', [lobby]);

  await renderApp(api, '/');

  await screen.findByText('단수 안내');
  expect(screen.queryByRole('button', { name: /Open door/ })).toBeNull();
});

it('does not open a door from a link', async () => {
  const api = createApi();
  grantPermissions();
  useSimulatedBeacons.setState({ signals: { a1: -55 } });

  await renderApp(api, '/entry');

  await screen.findByText('Nearby');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(listOpenedDoorIds(api)).toEqual([]);
});

it('offers "Tap to open" after a failed automatic opening', async () => {
  const api = createApi().on(OPEN_ROUTE, () => ({ result: 'failed' }));
  grantPermissions();
  useSimulatedBeacons.setState({ signals: { a1: -55 } });
  await renderApp(api, '/entry');
  fireEvent.press(await screen.findByRole('switch', { name: 'Auto entry' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Tap to open' }));

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(api.getRequests(OPEN_ROUTE).map(({ body }) => body.method)).toEqual(['auto', 'manual']);
});

it('links to the settings when Bluetooth is denied', async () => {
  const openSettings = jest.fn();
  useSimulatedDevice.setState({ permissions: { bluetooth: 'denied', location: 'granted' } });
  await renderApp(createApi(), '/entry', { adapters: { openSettings } });

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('switch', { name: 'Auto entry' })).toBeDisabled();
});

it('starts the foreground service at launch when hands-free is on', async () => {
  const geofences = { ...fakeAdapters.geofences, startForegroundService: jest.fn(async () => undefined) };
  useSimulatedDevice.setState({ permissions: { backgroundLocation: 'granted' } });
  setEntryValue('autoEntry', true);
  setEntryValue('handsFree', true);

  await renderApp(createApi(), '/', { adapters: { geofences } });

  await waitFor(() =>
    expect(geofences.startForegroundService).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Hands-free entry is on' }),
    ),
  );
});

it('scans only in the foreground, and finds the door again after returning', async () => {
  grantPermissions();
  useSimulatedBeacons.setState({ signals: { a1: -55 } });
  await renderApp(createApi(), '/entry');
  await screen.findByText('Nearby');

  act(() => focusManager.setFocused(false));
  expect(screen.queryByText('Nearby')).toBeNull();
  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('Nearby')).toBeOnTheScreen();
});

it('offers a manager to add the first door', async () => {
  const api = new FakeApi('manager').on('GET /doors', () => ({ items: [], complexPositions: [] }));
  const app = await renderApp(api, '/entry');

  fireEvent.press(await screen.findByRole('button', { name: 'Add a device' }));

  expect(app.getPathname()).toBe('/manager/doors/new');
});

it('fills in the position of a new door from the phone', async () => {
  grantPermissions();
  await renderApp(new FakeApi('manager'), '/manager/doors/new');

  fireEvent.press(await screen.findByRole('button', { name: 'Use my position' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(await screen.findByDisplayValue('37.54660, 127.01460')).toBeOnTheScreen();
});

it('monitors regions only between accepting and turning off hands-free', async () => {
  const getRegionCount = () => useSimulatedBeacons.getState().geofenceCenters.length;
  grantPermissions();
  setEntryValue('autoEntry', true);
  await renderApp(createApi(), '/entry');
  fireEvent.press(await screen.findByRole('switch', { name: 'Hands-free' }));
  await screen.findByText(/even when the app is closed/);
  expect(getRegionCount()).toBe(0);

  fireEvent.press(screen.getByRole('button', { name: 'Agree' }));
  const handsFree = await screen.findByRole('switch', { name: 'Hands-free', checked: true });
  expect(getRegionCount()).toBe(1);

  fireEvent.press(handsFree);
  expect(getRegionCount()).toBe(0);
});
