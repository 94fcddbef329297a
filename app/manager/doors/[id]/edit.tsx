import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DoorDeviceForm } from '@/components/doors/DoorDeviceForm';
import { QueryGate } from '@/components/ui';
import { useDoorDevice } from '@/lib/hooks/use-door-devices';

export default function EditDoorDeviceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useDoorDevice(id)}>{(device) => <DoorDeviceForm device={device} />}</QueryGate>;
}
