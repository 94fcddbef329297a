import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CoreAdapters, PermissionHandler, PermissionName } from '@/lib/adapters/types/core';

import { setPermission, useSimulatedDevice } from '../device';
import { files } from './files';

const TOKENS_KEY = 'madang.dev.tokens';

function createPermissionHandler(name: PermissionName): PermissionHandler {
  return {
    getStatus: async () => useSimulatedDevice.getState().permissions[name] ?? 'undetermined',
    request: async () => {
      if (useSimulatedDevice.getState().permissions[name] === 'denied') return 'denied';
      setPermission(name, 'granted');
      return 'granted';
    },
  };
}

export const coreAdapters: CoreAdapters = {
  tokenStorage: {
    read: async () => JSON.parse((await AsyncStorage.getItem(TOKENS_KEY)) ?? 'null') ?? undefined,
    write: (tokens) => AsyncStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clear: () => AsyncStorage.removeItem(TOKENS_KEY),
  },
  crashReporter: { start: () => undefined, report: console.error },
  connectivity: {
    subscribe: (setOnline) => {
      setOnline(useSimulatedDevice.getState().isOnline);
      return useSimulatedDevice.subscribe((device) => setOnline(device.isOnline));
    },
  },
  permissions: {
    notifications: createPermissionHandler('notifications'),
    camera: createPermissionHandler('camera'),
    photos: createPermissionHandler('photos'),
    microphone: createPermissionHandler('microphone'),
    location: createPermissionHandler('location'),
    backgroundLocation: createPermissionHandler('backgroundLocation'),
    bluetooth: createPermissionHandler('bluetooth'),
  },
  location: { getPosition: async () => useSimulatedDevice.getState().position, isEnabled: async () => true },
  files,
  openSettings: async () => console.info('Change permissions in the device panel below the app.'),
};
