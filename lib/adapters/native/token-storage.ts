import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/lib/adapters/types/core';

const KEY = 'madang.tokens';
// Background tasks read the tokens while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  read: async () => {
    const stored = await SecureStore.getItemAsync(KEY, options);
    return stored ? JSON.parse(stored) : undefined;
  },
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
