import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';

import { crashReporter } from '@/lib/adapters/native/crash-reporter';
import { location } from '@/lib/adapters/native/location';
import { notificationAdapters } from '@/lib/adapters/native/notifications';
import { permissions } from '@/lib/adapters/native/permissions';
import { tokenStorage } from '@/lib/adapters/native/token-storage';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn(), getLastKnownPositionAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('@/lib/adapters/native/bluetooth-permission', () => ({}));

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
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j to %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await permissions.location.getStatus()).toBe(expected);
});

it('has no position when location services fail', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('services are off'));

  expect(await location.getPosition()).toBeUndefined();
});

it('has no push token in a build without push configuration', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('no configuration'));

  expect(await notificationAdapters.notifications.getPushToken()).toBeUndefined();
});

it('reports the notification that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { link: '/fees' } } } },
  });
  const onTap = jest.fn();

  notificationAdapters.notifications.subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledWith('/fees');
});
