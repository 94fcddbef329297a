import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { NotificationAdapters } from '@/lib/adapters/types/notifications';
import { i18n } from '@/lib/i18n';

const POLL_TASK = 'madang.inbox-poll';
const POLL_INTERVAL_MINUTES = 15;
const CHANNEL_ID = 'default';

export const notificationAdapters: NotificationAdapters = {
  notifications: {
    getPushToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => ({ token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' }),
        () => undefined,
      ),
    present: async ({ id, title, body, link }) => {
      const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { link } },
        trigger,
      });
    },
    subscribeToTaps: (onTap) => {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const link = response?.notification.request.content.data?.link;
        if (typeof link !== 'string') return;
        Notifications.clearLastNotificationResponse();
        onTap(link);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    definePoll: (poll) =>
      TaskManager.defineTask(POLL_TASK, () =>
        poll().then(
          () => BackgroundTask.BackgroundTaskResult.Success,
          () => BackgroundTask.BackgroundTaskResult.Failed,
        ),
      ),
    startPolling: async () => {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: i18n.t('notifications.title'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      await BackgroundTask.registerTaskAsync(POLL_TASK, { minimumInterval: POLL_INTERVAL_MINUTES });
    },
    stopPolling: async () => {
      await Promise.all([BackgroundTask.unregisterTaskAsync(POLL_TASK), Notifications.dismissAllNotificationsAsync()]);
    },
  },
};
