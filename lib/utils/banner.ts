import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { playHaptic } from './haptics';

export type BannerTone = 'success' | 'warning' | 'danger' | 'info';

/** Shows a transient message at the top of the screen. */
export function showBanner(tone: BannerTone, message: string, onPress?: () => void): void {
  showMessage({ type: tone, message, onPress, duration: tone === 'success' ? 2500 : 4500 });
  AccessibilityInfo.announceForAccessibility(message);
  if (tone !== 'info') playHaptic(tone === 'danger' ? 'error' : tone);
}
