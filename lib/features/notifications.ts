import { NotificationListener } from '@/components/notifications/NotificationListener';
import { pollInbox } from '@/lib/notifications/alerts';

import type { Feature } from './types';

export const notifications: Feature = {
  Overlay: NotificationListener,
  defineBackgroundTasks: (adapters) => adapters.notifications.definePoll(() => pollInbox(adapters)),
};
