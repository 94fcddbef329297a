import type { Adapters } from '@/lib/adapters';
import { useAccountStorage } from '@/lib/stores/account-storage';

import { COMPLEX_RADIUS_METERS } from './auto-entry';
import { acquireEntryMonitor } from './monitor';
import { getEntryValue } from './storage';

/** Covers parking and the walk from a region's boundary to the door. The OS can end the task sooner. */
const SCAN_DURATION_MS = 5 * 60_000;

export function isHandsFreeEnabled(): boolean {
  return getEntryValue('autoEntry') === true && getEntryValue('handsFree') === true;
}

/** Monitors a region around each door that the user can open, own building first, and one around the complex. */
export function startGeofences({ geofences }: Adapters): Promise<void> {
  const doorPositions = (getEntryValue('doors') ?? []).flatMap((door) => door.position ?? []);
  const complexPosition = (getEntryValue('complexPositions') ?? []).slice(0, 1);
  return geofences.startMonitoring([...complexPosition, ...doorPositions], COMPLEX_RADIUS_METERS);
}

/** Scans after entering a region to open the door, and after leaving one to end the approach. */
export async function handleGeofenceEvent(adapters: Adapters): Promise<void> {
  if (!useAccountStorage.persist.hasHydrated()) await useAccountStorage.persist.rehydrate();
  if (!isHandsFreeEnabled()) return adapters.geofences.stopMonitoring();
  const { bluetooth, location } = adapters.permissions;
  if ((await bluetooth.getStatus()) !== 'granted' || (await location.getStatus()) !== 'granted') return;
  const releaseMonitor = acquireEntryMonitor(adapters);
  await new Promise((resolve) => setTimeout(resolve, SCAN_DURATION_MS));
  releaseMonitor();
}
