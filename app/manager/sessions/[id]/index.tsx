import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RosterScreen } from '@/components/facilities/RosterScreen';
import { QueryGate } from '@/components/ui';
import { useSessionRoster } from '@/lib/hooks/use-sessions';

export default function SessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSessionRoster(id);
  return <QueryGate query={query}>{(roster) => <RosterScreen roster={roster} query={query} />}</QueryGate>;
}
