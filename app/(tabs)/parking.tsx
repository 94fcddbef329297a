import type { ReactElement } from 'react';

import { ResidentParking } from '@/components/parking/ResidentParking';
import { StaffParking } from '@/components/parking/StaffParking';
import { AccessGate } from '@/components/shell/AccessGate';
import { useProfile } from '@/lib/hooks/use-profile';

export default function ParkingTab(): ReactElement {
  const isResident = useProfile().access === 'resident';
  return (
    <AccessGate access={['resident', 'guard', 'manager']}>
      {isResident ? <ResidentParking /> : <StaffParking />}
    </AccessGate>
  );
}
