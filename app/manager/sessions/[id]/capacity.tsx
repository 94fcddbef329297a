import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CapacityForm } from '@/components/facilities/CapacityForm';
import { QueryGate } from '@/components/ui';
import { useSessionRoster } from '@/lib/hooks/use-sessions';

export default function SessionCapacityRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useSessionRoster(id)}>{(roster) => <CapacityForm roster={roster} />}</QueryGate>;
}
