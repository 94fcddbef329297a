import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { geofences } from '@/lib/adapters/native/geofences';

jest.mock('expo-location', () => ({
  Accuracy: { Lowest: 1 },
  startGeofencingAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const notification = { title: 'Hands-free entry is on', body: 'Opens with the phone in your pocket' };

/** Returns the defined tasks by name. */
function defineTasks(handleEvent = jest.fn()) {
  geofences.defineTask(handleEvent);
  return Object.fromEntries(TaskManager.defineTask.mock.calls);
}

beforeEach(() => jest.resetAllMocks());

it('registers at most 20 regions', async () => {
  await geofences.startMonitoring(Array(25).fill({ latitude: 37.5, longitude: 127 }), 150);

  expect(Location.startGeofencingAsync.mock.lastCall[1]).toHaveLength(20);
});

it.each([
  [null, 1],
  [{ code: 1 }, 0],
])('for an event with the error %j, runs the handler %i times', async (error, expectedCount) => {
  const handleEvent = jest.fn();
  const tasks = defineTasks(handleEvent);
  await geofences.startMonitoring([], 150);

  await tasks[Location.startGeofencingAsync.mock.lastCall[0]]({ error });

  expect(handleEvent).toHaveBeenCalledTimes(expectedCount);
});

it('runs the foreground service on Android for a defined task', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const tasks = defineTasks();

  await geofences.startForegroundService(notification);

  const [taskName, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect(Object.keys(tasks)).toContain(taskName);
  expect(options.foregroundService.notificationTitle).toBe(notification.title);
});

it('starts no location updates on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await geofences.startForegroundService(notification);

  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('unregisters the regions and the service together', async () => {
  const tasks = defineTasks();
  TaskManager.isTaskRegisteredAsync.mockResolvedValue(true);

  await geofences.stopMonitoring();

  expect(TaskManager.unregisterTaskAsync.mock.calls.flat()).toEqual(Object.keys(tasks));
});

it('does not unregister a task that is not registered', async () => {
  await geofences.stopMonitoring();

  expect(TaskManager.unregisterTaskAsync).not.toHaveBeenCalled();
});
