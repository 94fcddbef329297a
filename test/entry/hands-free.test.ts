import { AppState } from 'react-native';

import { fakeAdapters } from '@/dev/adapters';
import { useSimulatedBeacons } from '@/dev/adapters/entry';
import { positions, useSimulatedDevice } from '@/dev/device';
import { configureApp } from '@/lib/configure-app';
import { handleGeofenceEvent, startGeofences } from '@/lib/entry/hands-free';
import { getEntryValue, setEntryValue } from '@/lib/entry/storage';
import { clearAccountStorage } from '@/lib/stores/account-storage';

import { FakeApi } from '../fake-api/server';

const OPEN_ROUTE = 'POST /doors/:id/open';
const door = {
  id: 'door-1',
  name: '101동 공동현관',
  beaconId: 'a1',
  rssiThreshold: -70,
  position: { latitude: 37.548, longitude: 127.015 },
};
let api;

async function runBackgroundTask(adapters = fakeAdapters) {
  await Promise.all([handleGeofenceEvent(adapters), jest.advanceTimersByTimeAsync(301_000)]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = 'background';
  api = new FakeApi().on(OPEN_ROUTE, () => ({ result: 'opened' }));
  await fakeAdapters.tokenStorage.write(api.issueTokens());
  configureApp(fakeAdapters, 'http://madang.test');
  clearAccountStorage();
  useSimulatedDevice.setState({
    permissions: { bluetooth: 'granted', location: 'granted' },
    position: positions.inside,
  });
  useSimulatedBeacons.setState({ radio: 'on', signals: { a1: -55 } });
  setEntryValue('doors', [door]);
  setEntryValue('complexPositions', [positions.inside]);
  setEntryValue('autoEntry', true);
  setEntryValue('handsFree', true);
});

it('opens the door once from a geofence event, without any screen', async () => {
  await runBackgroundTask();

  expect(api.getRequests(OPEN_ROUTE).map(({ body }) => body)).toEqual([{ method: 'auto' }]);
});

it('does not open when the phone is away from the complex', async () => {
  useSimulatedDevice.setState({ position: positions.away });

  await runBackgroundTask();

  expect(api.getRequests(OPEN_ROUTE)).toEqual([]);
});

it('keeps the approach while the radio is off', async () => {
  setEntryValue('triggeredDoors', { [door.id]: 0 });
  useSimulatedBeacons.setState({ radio: 'off' });

  await runBackgroundTask();

  expect(getEntryValue('triggeredDoors')).toEqual({ [door.id]: 0 });
});

it('keeps the approach while location services are off', async () => {
  setEntryValue('triggeredDoors', { [door.id]: 0 });
  useSimulatedBeacons.setState({ signals: {} });
  const location = { isEnabled: async () => false, getPosition: async () => undefined };

  await runBackgroundTask({ ...fakeAdapters, location });

  expect(getEntryValue('triggeredDoors')).toHaveProperty(door.id);
});

it('ends the approach within the 10 s that iOS gives the event of leaving', async () => {
  setEntryValue('triggeredDoors', { [door.id]: 0 });
  useSimulatedBeacons.setState({ signals: {} });
  useSimulatedDevice.setState({ position: positions.away });

  const task = handleGeofenceEvent(fakeAdapters);
  await jest.advanceTimersByTimeAsync(8000);
  const triggeredDoors = getEntryValue('triggeredDoors');
  await Promise.all([task, jest.advanceTimersByTimeAsync(301_000)]);

  expect(triggeredDoors).toEqual({});
});

it('raises a notification that leads to the entry pass after a failure', async () => {
  api.on(OPEN_ROUTE, () => ({ result: 'failed' }));
  const present = jest.fn();

  await runBackgroundTask({ ...fakeAdapters, notifications: { present } });

  expect(present.mock.calls).toEqual([[expect.objectContaining({ body: 'Tap to open', link: '/entry' })]]);
});

it('monitors the complex and each door', async () => {
  await startGeofences(fakeAdapters);

  expect(useSimulatedBeacons.getState().geofenceCenters).toEqual([positions.inside, door.position]);
});

it('removes the regions when an event arrives after sign-out', async () => {
  await startGeofences(fakeAdapters);
  clearAccountStorage();

  await runBackgroundTask();

  expect(useSimulatedBeacons.getState().geofenceCenters).toEqual([]);
});
