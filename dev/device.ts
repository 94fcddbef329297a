import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Coordinates, PermissionName, PermissionStatus } from '@/lib/adapters/types/core';
import { invalidateTopics, queryClient } from '@/lib/api/query-client';
import { usePreferences } from '@/lib/stores/preferences';

export const positions = {
  inside: { latitude: 37.5466, longitude: 127.0146 },
  away: { latitude: 37.5665, longitude: 126.978 },
};

type SimulatedDevice = {
  isOnline: boolean;
  /** A missing permission is undetermined, and a request grants it. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  position: Coordinates;
};

/** The phone that the fake adapters report. The panel, Jest and Playwright change it. */
export const useSimulatedDevice = create<SimulatedDevice>()(
  persist((): SimulatedDevice => ({ isOnline: true, permissions: {}, position: positions.inside }), {
    name: 'madang.dev.device',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPermission(name: PermissionName, status: PermissionStatus): void {
  useSimulatedDevice.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
  void invalidateTopics(['permissions']);
}

Object.assign(globalThis, {
  madangDevice: {
    setState: useSimulatedDevice.setState,
    setPermission,
    setPreferences: usePreferences.setState,
    refetchQueries: () => void queryClient.invalidateQueries(),
  },
});
