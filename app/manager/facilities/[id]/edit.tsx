import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FacilityForm } from '@/components/facilities/FacilityForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useFacility } from '@/lib/hooks/use-facilities';

export default function EditFacilityRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate skeleton={<SkeletonForm />} query={useFacility(id)}>
      {(facility) => <FacilityForm facility={facility} />}
    </QueryGate>
  );
}
