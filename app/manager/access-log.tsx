import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessLogFilters } from '@/components/doors/AccessLogFilters';
import { AccessLogRow } from '@/components/doors/AccessLogRow';
import { ListScreen, SearchBar } from '@/components/ui';
import type { ListAccessLogParams } from '@/lib/api/generated/madang.schemas';
import { useAccessLog } from '@/lib/hooks/use-doors';

export default function AccessLogRoute(): ReactElement {
  const { t } = useTranslation();
  const { doorId } = useLocalSearchParams<{ doorId?: string }>();
  const [filter, setFilter] = useState<ListAccessLogParams>({ doorId });
  const [address, setAddress] = useState('');
  const isFiltered = address !== '' || Object.values(filter).some(Boolean);
  return (
    <ListScreen
      title={t('doors.log.title')}
      subtitle={t('doors.log.subtitle')}
      header={
        <>
          <SearchBar placeholder={t('doors.log.searchPlaceholder')} onSearch={setAddress} />
          <AccessLogFilters filter={filter} onChange={setFilter} />
        </>
      }
      query={useAccessLog({ ...filter, unit: address || undefined })}
      renderItem={(entry) => <AccessLogRow showsMember entry={entry} />}
      empty={
        isFiltered
          ? { icon: 'magnify', tone: 'neutral', title: t('common.noResults'), message: t('doors.log.noMatch') }
          : { icon: 'history', title: t('doors.history.emptyTitle'), message: t('doors.history.emptyMessage') }
      }
    />
  );
}
