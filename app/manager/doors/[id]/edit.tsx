import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoorDeviceForm } from '@/components/doors/DoorDeviceForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { usePrefetchBuildings } from '@/lib/hooks/use-complexes';
import { useDoorDevice } from '@/lib/hooks/use-door-devices';

export default function EditDoorDeviceRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  usePrefetchBuildings();
  return (
    <QueryGate query={useDoorDevice(id)} title={t('doors.form.editTitle')} skeleton={<SkeletonForm />}>
      {(device) => <DoorDeviceForm device={device} />}
    </QueryGate>
  );
}
