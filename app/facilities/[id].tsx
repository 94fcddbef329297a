import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FacilityScreen } from '@/components/facilities/FacilityScreen';
import { QueryGate } from '@/components/ui';
import { useFacility } from '@/lib/hooks/use-facilities';

export default function FacilityRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useFacility(id)}>{(facility) => <FacilityScreen facility={facility} />}</QueryGate>;
}
