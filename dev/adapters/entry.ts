import { create } from 'zustand';

import type { Coordinates } from '@/lib/adapters/types/core';
import type { EntryAdapters, RadioState } from '@/lib/adapters/types/entry';

import { useSimulatedDevice } from '../device';

const ADVERTISING_INTERVAL_MS = 250;

type SimulatedBeacons = {
  radio: RadioState;
  /** The received signal in dBm, by beacon id. */
  signals: Record<string, number>;
  geofenceCenters: Coordinates[];
};

/** What the fake scanner receives. The panel, Jest and Playwright change it. */
export const useSimulatedBeacons = create<SimulatedBeacons>(() => ({ radio: 'on', signals: {}, geofenceCenters: [] }));

Object.assign(globalThis, { madangBeacons: { setState: useSimulatedBeacons.setState } });

function watchRadio(onChange: (state: RadioState) => void): () => void {
  onChange(useSimulatedBeacons.getState().radio);
  return useSimulatedBeacons.subscribe(({ radio }, previous) => radio !== previous.radio && onChange(radio));
}

export const entryAdapters: EntryAdapters = {
  beacons: {
    watchRadio,
    startScan: ({ onSample, onScanningChange }) => {
      const stopWatchingRadio = watchRadio((state) => onScanningChange(state === 'on'));
      const timer = setInterval(() => {
        const { radio, signals } = useSimulatedBeacons.getState();
        if (radio === 'on') Object.entries(signals).forEach(([beaconId, rssi]) => onSample({ beaconId, rssi }));
      }, ADVERTISING_INTERVAL_MS);
      return () => {
        stopWatchingRadio();
        clearInterval(timer);
      };
    },
  },
  geofences: {
    // Any move of the simulated phone counts as crossing a region's boundary.
    defineTask: (handleEvent) =>
      void useSimulatedDevice.subscribe(({ position }, previous) => {
        const isMonitoring = useSimulatedBeacons.getState().geofenceCenters.length > 0;
        if (isMonitoring && position !== previous.position) void handleEvent();
      }),
    startMonitoring: async (geofenceCenters) => useSimulatedBeacons.setState({ geofenceCenters }),
    startForegroundService: async () => undefined,
    stopMonitoring: async () => useSimulatedBeacons.setState({ geofenceCenters: [] }),
  },
};
