import * as Haptics from 'expo-haptics';

import { usePreferences } from '@/lib/stores/preferences';

const notificationTypes = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(kind: 'selection' | keyof typeof notificationTypes): void {
  if (!usePreferences.getState().hapticsEnabled) return;
  const playback = kind === 'selection' ? Haptics.selectionAsync() : Haptics.notificationAsync(notificationTypes[kind]);
  // A phone without a vibration motor rejects the call.
  playback.catch(() => undefined);
}
