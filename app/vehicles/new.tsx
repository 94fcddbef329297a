import type { ReactElement } from 'react';

import { VehicleForm } from '@/components/parking/VehicleForm';

export default function NewVehicleRoute(): ReactElement {
  return <VehicleForm />;
}
