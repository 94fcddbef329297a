import { randomUUID } from 'expo-crypto';

import type { NotificationAdapters } from '@/lib/adapters/types/notifications';

/** A browser has no system notifications or background tasks, so the inbox and its banners are the whole delivery. */
export const notificationAdapters: NotificationAdapters = {
  notifications: {
    getPushToken: async () => ({ token: `preview-${randomUUID()}`, platform: 'android' }),
    present: async (notification) => console.info('Local notification', notification),
    subscribeToTaps: () => () => undefined,
    definePoll: () => undefined,
    startPolling: async () => undefined,
    stopDelivery: async () => undefined,
  },
};
