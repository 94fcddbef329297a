import type { NotificationAdapters } from '@/lib/adapters/types/notifications';

export const notificationAdapters: NotificationAdapters = {};
