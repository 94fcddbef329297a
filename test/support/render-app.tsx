import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { fakeAdapters } from '@/dev/adapters';
import { useSimulatedDevice } from '@/dev/device';
import { AdaptersContext } from '@/lib/adapters';
import { queryClient } from '@/lib/api/query-client';
import { useSession } from '@/lib/api/session';
import { configureApp } from '@/lib/configure-app';
import { clearAccountStorage } from '@/lib/stores/account-storage';
import { usePreferences } from '@/lib/stores/preferences';

import type { FakeApi } from '../fake-api/server';

/** The time at which every screen test starts: Wednesday 10 March 2027, 10:00 in Seoul. */
export const START_TIME = '2027-03-10T01:00:00Z';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  queryClient.clear();
  clearAccountStorage();
  useSession.setState(useSession.getInitialState(), true);
  usePreferences.setState(usePreferences.getInitialState());
  useSimulatedDevice.setState(useSimulatedDevice.getInitialState());
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());

/** Renders the real routes at `path`, in English, against `api`. `adapters` replaces single fakes. */
export async function renderApp(api: FakeApi, path: string, { signedIn = true, adapters: overrides = {} } = {}) {
  const adapters = { ...fakeAdapters, ...overrides };
  if (signedIn) await adapters.tokenStorage.write(api.issueTokens());
  configureApp(adapters, 'http://madang.test');
  return renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
}

export async function setOnline(isOnline: boolean) {
  await act(async () => useSimulatedDevice.setState({ isOnline }));
}
