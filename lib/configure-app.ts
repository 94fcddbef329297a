import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Adapters } from '@/lib/adapters';
import { httpClient } from '@/lib/api/client';
import { restoreSession } from '@/lib/api/session';

/** Connects the API client, the login session and react-query to the device. */
export function configureApp(adapters: Adapters, apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
  restoreSession(adapters.tokenStorage);
  onlineManager.setEventListener(adapters.connectivity.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}
