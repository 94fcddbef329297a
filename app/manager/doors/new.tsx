import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DoorDeviceForm } from '@/components/doors/DoorDeviceForm';
import { DoorKind } from '@/lib/api/generated/madang.schemas';

export default function NewDoorDeviceRoute(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <DoorDeviceForm initialKind={Object.values(DoorKind).find((value) => value === kind)} />;
}
