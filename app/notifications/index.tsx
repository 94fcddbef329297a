import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxRow } from '@/components/notifications/InboxRow';
import { PermissionPrompt } from '@/components/notifications/PermissionPrompt';
import { IconButton, ListScreen } from '@/components/ui';
import { useInbox, useMarkNotificationsRead } from '@/lib/hooks/use-notifications';

export default function InboxRoute(): ReactElement {
  const { t } = useTranslation();
  const inbox = useInbox();
  const markRead = useMarkNotificationsRead();
  return (
    <ListScreen
      title={t('notifications.title')}
      actions={
        <>
          {inbox.data?.length ? (
            <IconButton icon="check-all" label={t('notifications.markAllRead')} onPress={() => markRead.mutate({})} />
          ) : null}
          <IconButton
            icon="cog-outline"
            label={t('notifications.settings')}
            onPress={() => router.push('/notifications/settings')}
          />
        </>
      }
      header={<PermissionPrompt />}
      query={inbox}
      renderItem={(item) => <InboxRow item={item} />}
      empty={{ icon: 'bell-outline', title: t('notifications.emptyTitle'), message: t('notifications.emptyMessage') }}
    />
  );
}
