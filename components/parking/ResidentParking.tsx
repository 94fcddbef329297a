import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, QueryState } from '@/components/ui';
import type { VisitorFilter } from '@/lib/api/generated/madang.schemas';
import { useHouseholdParking } from '@/lib/hooks/use-vehicles';
import { useVisitorPasses } from '@/lib/hooks/use-visitors';

import { VehiclesSkeleton } from './ParkingSkeletons';
import { PassListTab } from './PassListTab';
import { VehiclesCard } from './VehiclesCard';

export function ResidentParking(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<VisitorFilter>('all');
  const vehicles = useHouseholdParking();
  const passes = useVisitorPasses(filter);
  // The list's error or offline state then stands for both, and its retry reloads both.
  const haveBothFailed = [vehicles, passes].every(({ data, fetchStatus }) => !data && fetchStatus !== 'fetching');
  return (
    <PassListTab
      subtitle={t('parking.subtitle')}
      filters={['all', 'inside', 'scheduled', 'finished']}
      filter={filter}
      onFilterChange={setFilter}
      emptyHint={t('parking.visitors.emptyHint')}
      action={
        <IconButton icon="magnify" label={t('parking.check.title')} onPress={() => router.push('/plate-check')} />
      }
    >
      {!haveBothFailed && (
        <QueryState query={vehicles} skeleton={<VehiclesSkeleton />}>
          {(household) => (
            <VehiclesCard
              household={household}
              title={t('parking.vehicles.title')}
              onAdd={() => router.push('/vehicles/new')}
            />
          )}
        </QueryState>
      )}
      <Button icon="plus" label={t('parking.visitors.create')} onPress={() => router.push('/visitors/new')} />
    </PassListTab>
  );
}
