import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OfficeBookingForm } from '@/components/facilities/OfficeBookingForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useBuildings } from '@/lib/hooks/use-complexes';
import { useSessionRoster } from '@/lib/hooks/use-sessions';

export default function OfficeBookingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  useBuildings(); // The form's building list loads in parallel with the session.
  return (
    <QueryGate skeleton={<SkeletonForm fieldCount={1} />} query={useSessionRoster(id)}>
      {(roster) => <OfficeBookingForm roster={roster} />}
    </QueryGate>
  );
}
