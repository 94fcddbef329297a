import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeRow } from '@/components/notices/NoticeRow';
import { IconButton, ListScreen, SearchBar, SkeletonRows } from '@/components/ui';
import { useNotices } from '@/lib/hooks/use-notices';
import { useProfile } from '@/lib/hooks/use-profile';

export default function NoticesRoute(): ReactElement {
  const { t } = useTranslation();
  const isManager = useProfile().access === 'manager';
  const [search, setSearch] = useState('');
  const create = { label: t('notices.create'), onPress: () => router.push('/manager/notices/new') };
  return (
    <ListScreen
      title={t('notices.title')}
      actions={
        <>
          <IconButton
            icon="calendar-month-outline"
            label={t('calendar.title')}
            onPress={() => router.push('/calendar')}
          />
          {isManager && <IconButton icon="plus" {...create} />}
        </>
      }
      header={<SearchBar placeholder={t('notices.searchPlaceholder')} onSearch={setSearch} />}
      query={useNotices(search)}
      skeleton={<SkeletonRows hasIcon={false} />}
      renderItem={(notice) => <NoticeRow notice={notice} />}
      search={search}
      empty={{
        icon: 'bullhorn-outline',
        title: t('notices.emptyTitle'),
        message: t('notices.emptyMessage'),
        action: isManager ? create : undefined,
      }}
    />
  );
}
