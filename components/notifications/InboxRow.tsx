import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconChip, Text, Touchable } from '@/components/ui';
import type { InboxItem } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { useMarkNotificationsRead } from '@/lib/hooks/use-notifications';

import { getItemStyle } from './item-style';

export function InboxRow({ item }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useLargeText();
  const markRead = useMarkNotificationsRead({ showsOwnError: true });
  const body = item.body[formatter.language];

  function openSubject(): void {
    if (!item.read) markRead.mutate({ link: item.link });
    router.push(item.link);
  }

  return (
    <Touchable onPress={openSubject} className="flex-row gap-3 py-3">
      {!isLargeText && <IconChip {...getItemStyle(item)} />}
      <View className="flex-1 gap-0.5">
        <Text strong={!item.read}>{item.title[formatter.language]}</Text>
        {body !== '' && (
          <Text variant="secondary" numberOfLines={isLargeText ? 4 : 2}>
            {body}
          </Text>
        )}
        <Text variant="caption">{formatter.formatAge(item.deliveredAt)}</Text>
      </View>
      {!item.read && (
        <View role="img" aria-label={t('notifications.unread')} className="mt-2 h-2 w-2 rounded-full bg-danger" />
      )}
    </Touchable>
  );
}
