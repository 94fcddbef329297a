import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, IconButton, ListScreen, SegmentedControl, useDialogs, SkeletonCards } from '@/components/ui';
import { ComplaintAssignment, ComplaintCategory, ComplaintStatus } from '@/lib/api/generated/madang.schemas';
import { useComplaintCounts, useComplaintQueue } from '@/lib/hooks/use-complaints';

import { ComplaintCard } from './ComplaintCard';

const assignments = ['all', ...Object.values(ComplaintAssignment)] as const;

export function ComplaintQueue(): ReactElement {
  const { t } = useTranslation();
  const { showActions } = useDialogs();
  const [status, setStatus] = useState<ComplaintStatus>('received');
  const [assignment, setAssignment] = useState<(typeof assignments)[number]>('all');
  const [category, setCategory] = useState<ComplaintCategory>();
  const filter = { category, assignment: assignment === 'all' ? undefined : assignment };
  const counts = useComplaintCounts(filter);
  const queue = useComplaintQueue({ ...filter, status });
  const getCategoryLabel = (value?: ComplaintCategory): string =>
    t(value ? `complaints.categories.${value}` : 'complaints.allCategories');

  function chooseCategory(): void {
    const actions = [undefined, ...Object.values(ComplaintCategory)].map((value) => ({
      label: getCategoryLabel(value),
      isSelected: value === category,
      onPress: () => setCategory(value),
    }));
    showActions({ title: t('complaints.fields.category'), actions });
  }

  return (
    <ListScreen
      title={t('complaints.title')}
      subtitle={getCategoryLabel(category)}
      layout="cards"
      actions={
        <>
          <IconButton
            icon="filter-variant"
            label={t('complaints.filter')}
            hasDot={!!category}
            onPress={chooseCategory}
          />
          <IconButton icon="plus" label={t('complaints.create')} onPress={() => router.push('/complaints/new')} />
        </>
      }
      header={
        <>
          <SegmentedControl
            options={assignments.map((value) => ({ value, label: t(`complaints.assignments.${value}`) }))}
            value={assignment}
            onChange={setAssignment}
          />
          <FilterChips
            options={Object.values(ComplaintStatus).map((value) => ({
              value,
              label: t(`complaints.statuses.${value}`),
              count: counts.data?.[value],
            }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      query={{ ...queue, refetch: () => Promise.all([queue.refetch(), counts.refetch()]) }}
      renderItem={(complaint) => <ComplaintCard complaint={complaint} />}
      skeleton={<SkeletonCards />}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('complaints.queueEmptyTitle'),
        message: t('complaints.queueEmptyMessage'),
      }}
    />
  );
}
