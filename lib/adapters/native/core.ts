import NetInfo from '@react-native-community/netinfo';
import { openSettings } from 'expo-linking';

import type { CoreAdapters } from '@/lib/adapters/types/core';

import { crashReporter } from './crash-reporter';
import { files } from './files';
import { location } from './location';
import { permissions } from './permissions';
import { tokenStorage } from './token-storage';

// The reachability probe would contact a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const coreAdapters: CoreAdapters = {
  tokenStorage,
  crashReporter,
  connectivity: {
    subscribe: (setOnline) => NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  },
  permissions,
  location,
  files,
  openSettings,
};
