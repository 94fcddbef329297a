import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OfficeBookingForm } from '@/components/facilities/OfficeBookingForm';
import { QueryGate } from '@/components/ui';
import { useSessionRoster } from '@/lib/hooks/use-sessions';

export default function OfficeBookingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useSessionRoster(id)}>{(roster) => <OfficeBookingForm roster={roster} />}</QueryGate>;
}
