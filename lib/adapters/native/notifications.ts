import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { NotificationAdapters } from '@/lib/adapters/types/notifications';

import { CHANNEL_ID, createNotificationChannel } from './notification-channel';

const POLL_TASK = 'madang.inbox-poll';
const POLL_INTERVAL_MINUTES = 15;

/** On iOS, `content.data` has only the `body` key of a push. The other keys are in the trigger's payload. */
function readLink({ content, trigger }: Notifications.NotificationRequest): unknown {
  return content.data?.link ?? (trigger && 'payload' in trigger ? trigger.payload?.link : undefined);
}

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
        const link = response && readLink(response.notification.request);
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
      await createNotificationChannel();
      await BackgroundTask.registerTaskAsync(POLL_TASK, { minimumInterval: POLL_INTERVAL_MINUTES });
    },
    stopDelivery: async () => {
      // Unregistering rejects offline and in a build without push configuration.
      await Promise.allSettled([
        BackgroundTask.unregisterTaskAsync(POLL_TASK),
        Notifications.unregisterForNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },
  },
};
