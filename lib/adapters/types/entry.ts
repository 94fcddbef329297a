import type { Coordinates } from './core';

export type BeaconSample = { beaconId: string; rssi: number };
export type RadioState = 'on' | 'off' | 'unsupported';

export type ScanListener = {
  onSample: (sample: BeaconSample) => void;
  /** Reports whether the radio is listening. Silence means nothing while it is not. */
  onScanningChange: (isScanning: boolean) => void;
};

export type EntryAdapters = {
  /** Both functions need the Bluetooth permission, and return the function that stops them. */
  beacons: {
    /** Reports the current state and each change. */
    watchRadio: (onChange: (state: RadioState) => void) => () => void;
    /** Scans for Eddystone-UID frames whenever the radio is on. Only one scan can run at a time. */
    startScan: (listener: ScanListener) => () => void;
  };
  geofences: {
    /** Names the work that the OS runs when the phone enters or leaves a region. Call it while the entry point loads. */
    defineTask: (handleEvent: () => Promise<void>) => void;
    /** Replaces the monitored regions. It needs the background location permission. */
    startMonitoring: (centers: Coordinates[], radiusMeters: number) => Promise<void>;
    /** Lets a scan outlast its event on Android, with a permanent notification. Call it while the app is in the foreground. */
    startForegroundService: (notification: { title: string; body: string }) => Promise<void>;
    /** Removes the regions and stops the foreground service. */
    stopMonitoring: () => Promise<void>;
  };
};
