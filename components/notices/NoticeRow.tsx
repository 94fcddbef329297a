import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Row } from '@/components/ui';
import type { NoticeSummary } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

export function NoticeRow({ notice }: { notice: NoticeSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const event = notice.eventDate && t('notices.eventOn', { date: formatter.formatDate(notice.eventDate) });
  const openNotice = (): void => router.push(`/notices/${notice.id}`);
  if (notice.scheduled) {
    return (
      <Row
        title={notice.title}
        subtitle={t('notices.scheduledFor', { time: formatter.formatDateTime(notice.publishedAt) })}
        trailing={<Badge tone="info" label={t('notices.scheduled')} />}
        onPress={openNotice}
      />
    );
  }
  return (
    <Row
      title={notice.title}
      subtitle={event ?? formatter.formatAge(notice.publishedAt)}
      trailing={
        notice.pinned || notice.unread ? (
          <View className="flex-row items-center gap-2">
            {notice.pinned && <Badge label={t('notices.pinned')} />}
            {notice.unread && (
              <View role="img" aria-label={t('notices.unread')} className="mx-1.5 h-2 w-2 rounded-full bg-danger" />
            )}
          </View>
        ) : undefined
      }
      onPress={openNotice}
    />
  );
}
