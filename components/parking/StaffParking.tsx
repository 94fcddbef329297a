import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui';
import type { VisitorFilter } from '@/lib/api/generated/madang.schemas';
import { useProfile } from '@/lib/hooks/use-profile';

import { PassListTab } from './PassListTab';

const filters: VisitorFilter[] = ['all', 'overstay', 'inside', 'scheduled', 'finished'];

/** The filter is a route parameter, so that the console can open the overstays. */
export function StaffParking(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const isManager = useProfile().access === 'manager';
  return (
    <PassListTab
      subtitle={t('parking.staffSubtitle')}
      filters={filters}
      filter={filters.find((filter) => filter === params.filter) ?? 'all'}
      onFilterChange={(filter) => router.setParams({ filter })}
      emptyHint={t('parking.visitors.staffEmptyHint')}
      action={
        isManager && (
          <IconButton
            icon="cog-outline"
            label={t('parkingStaff.manage.title')}
            onPress={() => router.push('/manager/parking')}
          />
        )
      }
    >
      <Button icon="car-search-outline" label={t('parking.check.title')} onPress={() => router.push('/plate-check')} />
      <Button
        variant="soft"
        icon="plus"
        label={t('parkingStaff.unannounced.title')}
        onPress={() => router.push('/visitors/unannounced')}
      />
    </PassListTab>
  );
}
