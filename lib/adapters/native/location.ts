import * as Location from 'expo-location';

import type { CoreAdapters } from '@/lib/adapters/types/core';

const FRESH_FIX_AGE_MS = 15_000;
/** GPS is unreliable underground, so a fix from the way in counts when there is no newer one. */
const MAX_FIX_AGE_MS = 5 * 60_000;
/** Without a signal, iOS answers after 10 s and Android after 30 s. */
const FIX_TIMEOUT_MS = 4000;
/** A fix from a cell tower can be off by more than the size of a complex. */
const REQUIRED_ACCURACY_METERS = 200;

type Fix = Location.LocationObject | null;

/** expo-location rejects when location services are off or no provider has a fix. */
const ignoreMissingFix = (): Fix => null;

function getStoredFix(maxAge: number): Promise<Fix> {
  const options = { maxAge, requiredAccuracy: REQUIRED_ACCURACY_METERS };
  return Location.getLastKnownPositionAsync(options).catch(ignoreMissingFix);
}

async function requestFix(): Promise<Fix> {
  const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
  const fix = await Promise.race([
    Location.getCurrentPositionAsync(options).catch(ignoreMissingFix),
    new Promise<Fix>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS)),
  ]);
  return (fix?.coords.accuracy ?? Infinity) <= REQUIRED_ACCURACY_METERS ? fix : null;
}

export const location: CoreAdapters['location'] = {
  isEnabled: Location.hasServicesEnabledAsync,
  getPosition: async () => {
    const fix = (await getStoredFix(FRESH_FIX_AGE_MS)) ?? (await requestFix()) ?? (await getStoredFix(MAX_FIX_AGE_MS));
    return fix ? { latitude: fix.coords.latitude, longitude: fix.coords.longitude } : undefined;
  },
};
