import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, IconButton, ListScreen } from '@/components/ui';
import type { VisitorFilter } from '@/lib/api/generated/madang.schemas';
import { invalidateTopics } from '@/lib/api/query-client';
import { useVisitorPasses, useVisitorSummary } from '@/lib/hooks/use-visitors';

import { PlateCardsSkeleton } from './ParkingSkeletons';
import { PassCard } from './PassCard';

type Props = PropsWithChildren<{
  subtitle: string;
  filters: VisitorFilter[];
  filter: VisitorFilter;
  onFilterChange: (filter: VisitorFilter) => void;
  emptyHint: string;
  action: ReactNode;
}>;

/** The Parking tab: `children`, then the visitor passes with counted filters. */
export function PassListTab({
  subtitle,
  filters,
  filter,
  onFilterChange,
  emptyHint,
  action,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const passes = useVisitorPasses(filter);
  const counts = useVisitorSummary().data?.counts;
  const options = filters.map((value) => ({ value, label: t(`parking.filters.${value}`), count: counts?.[value] }));
  return (
    <ListScreen
      kind="tab"
      layout="cards"
      title={t('common.tabs.parking')}
      subtitle={subtitle}
      actions={
        <>
          <IconButton icon="history" label={t('parking.records.title')} onPress={() => router.push('/gate-records')} />
          {action}
        </>
      }
      header={
        <>
          {children}
          <FilterChips options={options} value={filter} onChange={onFilterChange} />
        </>
      }
      query={{ ...passes, refetch: () => invalidateTopics(['parking']) }}
      renderItem={(pass) => <PassCard pass={pass} />}
      skeleton={<PlateCardsSkeleton />}
      empty={{
        icon: 'car-clock',
        tone: 'info',
        title: t(`parking.visitors.empty.${filter}`),
        message: filter === 'all' ? emptyHint : undefined,
      }}
    />
  );
}
