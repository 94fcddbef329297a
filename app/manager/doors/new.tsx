import type { ReactElement } from 'react';

import { DoorDeviceForm } from '@/components/doors/DoorDeviceForm';

export default function NewDoorDeviceRoute(): ReactElement {
  return <DoorDeviceForm />;
}
