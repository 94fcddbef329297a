import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Preferences, usePreferences } from '@/lib/stores/preferences';

const MAX_TEXT_SCALE = 2;

const minimumScales: Record<Preferences['textSize'], number> = { system: 0, large: 1.25, larger: 1.5, largest: 2 };

/** The factor on every font size. Text and Input apply it themselves, in place of the platform's font scaling. */
export const TextScaleContext = createContext(1);

/** The larger of the phone's font scale and the app's text size setting, up to 200%. */
export function usePreferredTextScale(): number {
  const { fontScale } = useWindowDimensions();
  const textSize = usePreferences((preferences) => preferences.textSize);
  return Math.min(MAX_TEXT_SCALE, Math.max(fontScale, minimumScales[textSize]));
}
