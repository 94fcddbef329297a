import { router } from 'expo-router';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Adapters } from '@/lib/adapters';
import type { Door } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';
import { showBanner } from '@/lib/utils/banner';

import { advanceAutoEntry, findNearestDoor, SAMPLE_WINDOW_MS, type TimedSample } from './auto-entry';
import { isOpeningDoor, requestOpening } from './opening';
import { ProximityTracker } from './proximity-tracker';
import { getEntryValue, setEntryValue } from './storage';

const STEP_INTERVAL_MS = 500;
/** A longer gap between steps means that the OS suspended the app, and it does not count as scanning. */
const MAX_STEP_MS = 2000;

export const useNearestDoorStore = create<{ doorId?: string }>(() => ({}));

/** Feeds beacon samples and the phone's position to the auto entry rule, and opens the door that it names. */
class EntryMonitor {
  private samples: TimedSample[] = [];
  private isScanning = false;
  private lastStepTime = Date.now();
  private readonly tracker: ProximityTracker;

  constructor(private readonly adapters: Adapters) {
    this.tracker = new ProximityTracker(adapters.location);
  }

  start(): () => void {
    const timer = setInterval(() => this.runStep(), STEP_INTERVAL_MS);
    const stopScan = this.adapters.beacons.startScan({
      onSample: (sample) => {
        this.samples.push({ ...sample, time: Date.now() });
        // Samples also arrive while the OS pauses the timers of a background app.
        if (Date.now() - this.lastStepTime >= STEP_INTERVAL_MS) this.runStep();
      },
      onScanningChange: (isScanning) => (this.isScanning = isScanning),
    });
    return () => {
      clearInterval(timer);
      stopScan();
      useNearestDoorStore.setState({ doorId: undefined });
    };
  }

  private runStep(): void {
    const now = Date.now();
    const elapsedMs = now - this.lastStepTime;
    this.lastStepTime = now;
    this.samples = this.samples.filter(({ time }) => now - time < SAMPLE_WINDOW_MS);
    const observation = { doors: getEntryValue('doors') ?? [], samples: this.samples, now };
    const nearestDoor = findNearestDoor(observation);
    useNearestDoorStore.setState({ doorId: nearestDoor?.id });

    const isEnabled = getEntryValue('autoEntry') === true;
    const previous = getEntryValue('triggeredDoors') ?? {};
    const isApproachStarting = nearestDoor !== undefined && !(nearestDoor.id in previous);
    const isApproachEnding = Object.values(previous).some((weakMs) => weakMs > 0);
    if ((isEnabled && isApproachStarting) || isApproachEnding) void this.tracker.refreshPosition();

    // While location services are off, an Android scan succeeds and reports nothing.
    const hasScanned = this.isScanning && this.tracker.isLocationEnabled && elapsedMs <= MAX_STEP_MS;
    const { triggeredDoors, doorToOpen } = advanceAutoEntry(previous, {
      ...observation,
      scannedMs: hasScanned ? elapsedMs : 0,
      isEnabled: isEnabled && !isOpeningDoor(),
      proximity: this.tracker.getProximity(),
    });
    setEntryValue('triggeredDoors', triggeredDoors);
    if (doorToOpen) void this.openAutomatically(doorToOpen);
  }

  private async openAutomatically(door: Door): Promise<void> {
    const result = await requestOpening(door, 'auto');
    if (result === 'opened') showBanner('success', i18n.t('doors.autoOpened', { name: door.name }));
    if (result !== 'failed') return;
    const [title, body] = [i18n.t('doors.autoFailed', { name: door.name }), i18n.t('doors.status.failed')];
    if (AppState.currentState === 'background') {
      await this.adapters.notifications.present({ id: `entry-${door.id}`, title, body, link: '/entry' });
    } else {
      showBanner('danger', `${title} · ${body}`, () => router.navigate('/entry'));
    }
  }
}

let consumerCount = 0;
let stopMonitor: (() => void) | undefined;

/** The screens and the background task share one scan. It needs the Bluetooth and location permissions. */
export function acquireEntryMonitor(adapters: Adapters): () => void {
  if (consumerCount++ === 0) stopMonitor = new EntryMonitor(adapters).start();
  return () => {
    if (--consumerCount === 0) stopMonitor?.();
  };
}
