import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentGallery } from '@/components/media';
import { ReadCountsCard } from '@/components/notices/ReadCountsCard';
import { Callout, Card, IconButton, QueryState, Screen, SkeletonText, Text } from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import { useAudienceLabel } from '@/lib/hooks/use-audience-label';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useDeleteNotice, useMarkNoticeRead, useNotice, useNoticeReadCounts } from '@/lib/hooks/use-notices';
import { useProfile } from '@/lib/hooks/use-profile';
import { navigateBack } from '@/lib/utils/navigation';

function ManagerActions({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteNotice();

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => router.push(`/manager/notices/${id}`)}
      />
      <RemovalButton
        title={t('notices.deleteTitle')}
        message={t('notices.deleteMessage')}
        onConfirm={() => deletion.mutate(id, { onSuccess: navigateBack })}
      />
    </>
  );
}

export default function NoticeRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const getAudienceLabel = useAudienceLabel();
  const isManager = useProfile().access === 'manager';
  const query = useNotice(id);
  const readCounts = useNoticeReadCounts(id, isManager);
  useMarkNoticeRead(id);
  return (
    <Screen
      title={query.data?.title ?? t('notices.title')}
      subtitle={query.data && t('notices.byline', { time: formatter.formatDateTime(query.data.publishedAt) })}
      actions={isManager && query.data && <ManagerActions id={id} />}
      onRefresh={() => Promise.all([query.refetch(), isManager && readCounts.refetch()])}
    >
      <QueryState query={query} skeleton={<SkeletonText />}>
        {(notice) => (
          <>
            {notice.scheduled && <Callout icon="clock-outline" message={t('notices.scheduledHint')} />}
            {notice.buildings.length > 0 && (
              <Callout
                tone="neutral"
                icon="office-building-outline"
                message={t('notices.addressedTo', { audience: getAudienceLabel(notice.buildings) })}
              />
            )}
            {notice.eventDate && (
              <Callout
                tone="primary"
                icon="calendar-month-outline"
                message={t('notices.eventOn', { date: formatter.formatDate(notice.eventDate) })}
              />
            )}
            <Card>
              <Text selectable>{notice.body}</Text>
            </Card>
            <AttachmentGallery urls={notice.attachmentUrls} />
            {isManager && !notice.scheduled && <ReadCountsCard noticeId={id} query={readCounts} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
