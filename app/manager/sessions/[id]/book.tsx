import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OfficeBookingForm } from '@/components/facilities/OfficeBookingForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { usePrefetchBuildings } from '@/lib/hooks/use-complexes';
import { useSessionRoster } from '@/lib/hooks/use-sessions';

export default function OfficeBookingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  usePrefetchBuildings();
  return (
    <QueryGate skeleton={<SkeletonForm fieldCount={1} />} query={useSessionRoster(id)}>
      {(roster) => <OfficeBookingForm roster={roster} />}
    </QueryGate>
  );
}
