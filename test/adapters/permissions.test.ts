import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { permissions } from '@/lib/adapters/native/permissions';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-image-picker', () => ({}));
jest.mock('@/lib/adapters/native/bluetooth-permission', () => ({}));

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ granted: true, canAskAgain: true, android: { accuracy: 'fine' } }, 'granted'],
  [{ granted: true, canAskAgain: true, android: { accuracy: 'coarse' } }, 'denied'],
  [{ granted: true, canAskAgain: true, ios: { accuracy: 'reduced' } }, 'denied'],
  [{ granted: false, canAskAgain: true, ios: { accuracy: 'reduced' } }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the location response %j to %s', async (response, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await permissions.location.getStatus()).toBe(expectedStatus);
});

it('does not ask for background location when the foreground one is refused', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await permissions.backgroundLocation.request()).toBe('undetermined');
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

it('creates the Android channel before it asks for notifications', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await permissions.notifications.request()).toBe('granted');
});
