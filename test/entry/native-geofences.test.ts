import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { entryAdapters } from '@/lib/adapters/native/entry';

jest.mock('@/lib/adapters/native/beacons', () => ({}));
jest.mock('expo-location', () => ({ startGeofencingAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => false),
  unregisterTaskAsync: jest.fn(),
}));

const { geofences } = entryAdapters;

it('registers at most 20 regions for the defined task', async () => {
  geofences.defineTask(jest.fn());

  await geofences.startMonitoring(Array(25).fill({ latitude: 37.5, longitude: 127 }), 150);

  const [taskName, regions] = Location.startGeofencingAsync.mock.lastCall;
  expect(taskName).toBe(TaskManager.defineTask.mock.lastCall[0]);
  expect(regions).toHaveLength(20);
});

it('skips an event that carries an error', async () => {
  const handleEvent = jest.fn();
  geofences.defineTask(handleEvent);

  await TaskManager.defineTask.mock.lastCall[1]({ error: { code: 1 } });

  expect(handleEvent).not.toHaveBeenCalled();
});

it('does not unregister a task that is not registered', async () => {
  await geofences.stopMonitoring();

  expect(TaskManager.unregisterTaskAsync).not.toHaveBeenCalled();
});
