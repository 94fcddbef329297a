import { AppState, Platform } from 'react-native';
import BleManager, { BleScanMode, BleState, type BleStopScanEvent, type Peripheral } from 'react-native-ble-manager';

import type { EntryAdapters, RadioState, ScanListener } from '@/lib/adapters/types/entry';
import { EDDYSTONE_SERVICE, parseEddystoneUid } from '@/lib/entry/eddystone';

import { watchBleState } from './ble-radio';

/** Android demotes long scans, so the scan restarts at this interval. */
const RESTART_INTERVAL_MS = 4 * 60_000;
/** Android silently ignores the sixth scan start within 30 s. */
const ANDROID_START_INTERVAL_MS = 6500;
const IOS_BACKGROUND_RESTART_MS = 500;
/** The status of a scan that stopScan ended. Any other is a timeout or one of Android's error codes. */
const STOPPED_BY_APP = 0;

let lastStartTime = -Infinity;

function watchRadio(onChange: (state: RadioState) => void): () => void {
  return watchBleState((state) => {
    if (state === BleState.Unknown) return;
    if (state === BleState.Unsupported) onChange('unsupported');
    else onChange(state === BleState.On ? 'on' : 'off');
  });
}

function startNativeScan(): Promise<void> {
  return BleManager.scan({
    serviceUUIDs: [EDDYSTONE_SERVICE],
    allowDuplicates: true,
    scanMode: BleScanMode.LowLatency,
    // The library ends the scan by itself if the OS suspends JavaScript before the next restart.
    seconds: RESTART_INTERVAL_MS / 1000 + 10,
  });
}

/** stopScan rejects on a phone without Bluetooth. */
function stopNativeScan(): Promise<void> {
  return BleManager.stopScan().catch(() => undefined);
}

function startScan({ onSample, onScanningChange }: ScanListener): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isActive = false;

  function scheduleRestart(intervalMs: number): void {
    clearTimeout(timer);
    const delayMs = lastStartTime + intervalMs - Date.now();
    // A background task may have no running timers, so a start that is due does not wait for one.
    if (delayMs <= 0) void restartScan();
    else timer = setTimeout(restartScan, delayMs);
  }

  async function restartScan(): Promise<void> {
    lastStartTime = Date.now();
    await stopNativeScan();
    if (!isActive) return;
    const hasStarted = await startNativeScan().then(
      () => true,
      () => false,
    );
    if (!isActive) return;
    onScanningChange(hasStarted);
    scheduleRestart(hasStarted ? RESTART_INTERVAL_MS : ANDROID_START_INTERVAL_MS);
  }

  function handleDiscovery({ advertising, rssi }: Peripheral): void {
    const beaconId = parseEddystoneUid(advertising.serviceData?.[EDDYSTONE_SERVICE]?.bytes ?? []);
    if (beaconId === undefined) return;
    onSample({ beaconId, rssi });
    // In the background iOS reports each beacon once per scan, and a door needs three samples.
    if (Platform.OS === 'ios' && AppState.currentState === 'background') scheduleRestart(IOS_BACKGROUND_RESTART_MS);
  }

  // Android accepts a scan first, and reports its failure later with this event.
  function handleScanEnd({ status }: BleStopScanEvent): void {
    if (status === STOPPED_BY_APP || !isActive) return;
    onScanningChange(false);
    scheduleRestart(ANDROID_START_INTERVAL_MS);
  }

  const subscriptions = [BleManager.onDiscoverPeripheral(handleDiscovery), BleManager.onStopScan(handleScanEnd)];
  const stopWatchingRadio = watchRadio((state) => {
    isActive = state === 'on';
    clearTimeout(timer);
    if (isActive) scheduleRestart(Platform.OS === 'android' ? ANDROID_START_INTERVAL_MS : 0);
    else onScanningChange(false);
  });
  return () => {
    isActive = false;
    stopWatchingRadio();
    for (const subscription of subscriptions) subscription.remove();
    clearTimeout(timer);
    void stopNativeScan();
  };
}

export const beacons: EntryAdapters['beacons'] = { watchRadio, startScan };
