import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CapacityForm } from '@/components/facilities/CapacityForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useSessionRoster } from '@/lib/hooks/use-sessions';

export default function SessionCapacityRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate skeleton={<SkeletonForm fieldCount={1} />} query={useSessionRoster(id)}>
      {(roster) => <CapacityForm roster={roster} />}
    </QueryGate>
  );
}
