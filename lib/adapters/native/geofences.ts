import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { EntryAdapters } from '@/lib/adapters/types/entry';

const GEOFENCE_TASK = 'madang.entry-geofence';
/** expo-location runs a foreground service only for a location task, whose updates the app does not need. */
const SERVICE_TASK = 'madang.entry-service';
const SERVICE_UPDATE_INTERVAL_MS = 60 * 60_000;
/** iOS monitors at most 20 regions for an app. */
const MAX_REGION_COUNT = 20;

/** Unlike stopGeofencingAsync, this also works after the location permission is revoked. */
async function unregisterTask(name: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(name)) await TaskManager.unregisterTaskAsync(name);
}

export const geofences: EntryAdapters['geofences'] = {
  defineTask: (handleEvent) => {
    TaskManager.defineTask(GEOFENCE_TASK, async ({ error }) => {
      if (!error) await handleEvent();
    });
    TaskManager.defineTask(SERVICE_TASK, async () => undefined);
  },
  startMonitoring: (centers, radius) =>
    Location.startGeofencingAsync(
      GEOFENCE_TASK,
      centers.slice(0, MAX_REGION_COUNT).map((center, index) => ({ identifier: `entry-${index}`, ...center, radius })),
    ),
  // expo-task-manager ends the job of a geofence event after 15 s, and Android then freezes a process without a service.
  startForegroundService: async ({ title, body }) => {
    if (Platform.OS !== 'android') return;
    await Location.startLocationUpdatesAsync(SERVICE_TASK, {
      accuracy: Location.Accuracy.Lowest,
      timeInterval: SERVICE_UPDATE_INTERVAL_MS,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
  },
  stopMonitoring: async () => {
    await Promise.all([GEOFENCE_TASK, SERVICE_TASK].map(unregisterTask));
  },
};
