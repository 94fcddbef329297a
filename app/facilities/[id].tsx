import { SessionsSkeleton } from '@/components/facilities/FacilitySkeletons';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FacilityScreen } from '@/components/facilities/FacilityScreen';
import { useSchedule } from '@/components/facilities/use-schedule';
import { QueryGate } from '@/components/ui';
import { useFacility } from '@/lib/hooks/use-facilities';

export default function FacilityRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFacility(id);
  const schedule = useSchedule(id, query.data?.nextSessionAt);
  return (
    <QueryGate query={query} skeleton={<SessionsSkeleton />}>
      {(facility) => <FacilityScreen facility={facility} schedule={schedule} onRefresh={query.refetch} />}
    </QueryGate>
  );
}
