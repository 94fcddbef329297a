import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { EntryAdapters } from '@/lib/adapters/types/entry';

import { beacons } from './beacons';

const TASK_NAME = 'madang.entry-geofence';
/** iOS monitors at most 20 regions for an app. */
const MAX_REGION_COUNT = 20;

export const entryAdapters: EntryAdapters = {
  beacons,
  geofences: {
    defineTask: (handleEvent) =>
      TaskManager.defineTask(TASK_NAME, async ({ error }) => {
        if (!error) await handleEvent();
      }),
    startMonitoring: (centers, radius) =>
      Location.startGeofencingAsync(
        TASK_NAME,
        centers
          .slice(0, MAX_REGION_COUNT)
          .map((center, index) => ({ identifier: `entry-${index}`, ...center, radius })),
      ),
    stopMonitoring: async () => {
      // Unlike stopGeofencingAsync, this also works after the location permission is revoked.
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) await TaskManager.unregisterTaskAsync(TASK_NAME);
    },
  },
};
