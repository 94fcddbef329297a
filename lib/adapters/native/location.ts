import * as Location from 'expo-location';

import type { CoreAdapters } from '@/lib/adapters/types/core';

/** GPS is unreliable underground, so a fix from the way in counts. */
const MAX_FIX_AGE_MS = 5 * 60_000;

export const location: CoreAdapters['location'] = {
  isEnabled: Location.hasServicesEnabledAsync,
  getPosition: async () => {
    try {
      const fix =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Balanced,
          mayShowUserSettingsDialog: false,
        }));
      return { latitude: fix.coords.latitude, longitude: fix.coords.longitude };
    } catch {
      // expo-location rejects when location services are off or no provider has a fix.
      return undefined;
    }
  },
};
