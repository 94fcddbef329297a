import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { notificationAdapters } from '@/lib/adapters/native/notifications';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const { notifications } = notificationAdapters;

beforeEach(() => jest.resetAllMocks());

it('has no push token in a build without push configuration', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('no configuration'));

  expect(await notifications.getPushToken()).toBeUndefined();
});

it.each([
  ['a local notification', { content: { data: { link: '/fees' } }, trigger: null }],
  ['an APNs push', { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, link: '/fees' } } }],
])('reports the link of %s that launched the app', (_, request) => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const onTap = jest.fn();

  notifications.subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledWith('/fees');
});

it('clears a handled tap, so that the next sign-in does not repeat it', () => {
  notifications.subscribeToTaps(jest.fn());
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse({ notification: { request: { content: { data: { link: '/fees' } } } } });

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('presents on the channel of the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.present({ id: 'notification-1', title: 'Title', body: 'Body', link: '/fees' });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({ channelId: 'default' });
});

it('reports a failed poll to the OS', async () => {
  notifications.definePoll(() => Promise.reject(new Error('offline')));

  expect(await TaskManager.defineTask.mock.lastCall[1]()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

it('stops the poll and clears the notifications even when the push token cannot be invalidated', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

  await notifications.stopDelivery();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
