import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';

import { coreAdapters } from '@/lib/adapters/native/core';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('@/lib/adapters/native/files', () => ({}));
jest.mock('@/lib/adapters/native/location', () => ({}));
jest.mock('@/lib/adapters/native/permissions', () => ({}));

const { connectivity, crashReporter, tokenStorage } = coreAdapters;

beforeEach(() => jest.resetAllMocks());

it('does not start Sentry without a DSN', () => {
  Constants.expoConfig.extra.sentryDsn = undefined;

  crashReporter.start();

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('removes the user and the request from crash reports', () => {
  Constants.expoConfig.extra.sentryDsn = 'https://key@sentry.example.test/1';

  crashReporter.start();

  const { beforeSend } = Sentry.init.mock.calls[0][0];
  expect(beforeSend({ message: 'crash', user: { id: '1' }, request: { url: '/me' } })).toEqual({ message: 'crash' });
});

it('reads back the tokens that it wrote to the keychain', async () => {
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };
  await tokenStorage.write(tokens);
  SecureStore.getItemAsync.mockResolvedValue(SecureStore.setItemAsync.mock.calls[0][1]);

  expect(await tokenStorage.read()).toEqual(tokens);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('treats isConnected %j as online %j', (isConnected, expectedOnline) => {
  const setOnline = jest.fn();
  connectivity.subscribe(setOnline);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(setOnline).toHaveBeenCalledWith(expectedOnline);
});
