import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildUnreadDocument } from '@/components/notices/unread-document';
import { UnreadBuildingCard } from '@/components/notices/UnreadBuildingCard';
import { Button, QueryState, Screen } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import { useApiMutation } from '@/lib/hooks/use-api-mutation';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useNotice, useNoticeUnreadBuildings } from '@/lib/hooks/use-notices';
import { useProfile } from '@/lib/hooks/use-profile';

export default function UnreadHouseholdsRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { files } = useAdapters();
  const formatter = useFormatter();
  const complexName = useProfile().membership?.complex.name ?? '';
  const noticeTitle = useNotice(id).data?.title ?? '';
  const query = useNoticeUnreadBuildings(id);
  const buildings = query.data ?? [];
  const title = t('notices.reads.unreadTitle');
  const printing = useApiMutation({
    mutationFn: () =>
      files.shareHtmlAsPdf({ name: title, html: buildUnreadDocument(formatter, complexName, noticeTitle, buildings) }),
  });
  return (
    <Screen
      title={title}
      subtitle={noticeTitle}
      onRefresh={query.refetch}
      footer={
        buildings.length > 0 && (
          <Button
            icon="printer-outline"
            label={t('notices.reads.print')}
            loading={printing.isPending}
            onPress={printing.mutate}
          />
        )
      }
    >
      <QueryState query={query} empty={{ icon: 'check-all', tone: 'success', title: t('notices.reads.allRead') }}>
        {(items) => items.map((item) => <UnreadBuildingCard key={item.building} {...item} />)}
      </QueryState>
    </Screen>
  );
}
