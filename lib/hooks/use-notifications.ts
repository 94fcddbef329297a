import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { InboxItem, NotificationCategory } from '@/lib/api/generated/madang.schemas';
import {
  getNotificationSettings,
  listNotifications,
  markNotificationsRead,
  updateNotificationSettings,
} from '@/lib/api/generated/notifications';
import { queryClient } from '@/lib/api/query-client';
import { getLinkSection } from '@/lib/utils/link-section';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { useHome } from './use-home';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const SETTINGS_KEY = ['notification-settings'];

export function useInbox(): PagedQuery<InboxItem> {
  return usePagedQuery({ queryKey: ['notifications'], fetchPage: (cursor) => listNotifications({ cursor }) });
}

/** Unread notifications by the first segment of their link. */
export function useUnreadCounts(): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const link of useHome().data?.unreadLinks ?? []) {
    const section = getLinkSection(link);
    counts[section] = (counts[section] ?? 0) + 1;
  }
  return counts;
}

/** Marks the notifications with a link as read, or all of them. */
export function useMarkNotificationsRead({ showsOwnError = false } = {}): ApiMutation<void, { link?: string }> {
  return useApiMutation({ mutationFn: markNotificationsRead, invalidates: ['notifications'], showsOwnError });
}

export function useEnabledCategories(): UseQueryResult<NotificationCategory[]> {
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: async () => (await getNotificationSettings()).enabledCategories });
}

/** Saves run one after another, so that the server keeps the last of several quick changes. */
export function useSaveEnabledCategories(): ApiMutation<void, NotificationCategory[]> {
  return useMutation({
    scope: { id: 'notification-settings' },
    mutationFn: (enabledCategories: NotificationCategory[]) => updateNotificationSettings({ enabledCategories }),
    onSuccess: (_, enabledCategories) => queryClient.setQueryData(SETTINGS_KEY, enabledCategories),
  });
}
