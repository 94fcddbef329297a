import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DoorDeviceDetail } from '@/components/doors/DoorDeviceDetail';
import { QueryGate } from '@/components/ui';
import { useDoorDevice } from '@/lib/hooks/use-door-devices';

export default function DoorDeviceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDoorDevice(id);
  return (
    <QueryGate query={query}>{(device) => <DoorDeviceDetail device={device} onRefresh={query.refetch} />}</QueryGate>
  );
}
