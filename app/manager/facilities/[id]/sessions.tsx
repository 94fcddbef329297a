import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionSeriesForm } from '@/components/facilities/SessionSeriesForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useFacility } from '@/lib/hooks/use-facilities';

export default function NewSessionsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate skeleton={<SkeletonForm />} query={useFacility(id)}>
      {(facility) => <SessionSeriesForm facility={facility} />}
    </QueryGate>
  );
}
