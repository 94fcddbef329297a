import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useHome } from '@/lib/hooks/use-home';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const count = useHome().data?.unreadLinks.length ?? 0;
  const label = count > 0 ? t('notifications.unreadLabel', { count }) : t('notifications.title');
  return (
    <IconButton icon="bell-outline" label={label} hasDot={count > 0} onPress={() => router.push('/notifications')} />
  );
}
