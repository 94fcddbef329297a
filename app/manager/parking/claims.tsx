import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimCard } from '@/components/parking/ClaimCard';
import { PlateCardsSkeleton } from '@/components/parking/ParkingSkeletons';
import { ListScreen } from '@/components/ui';
import { useVehicleClaims } from '@/lib/hooks/use-vehicles';

export default function VehicleClaimsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      layout="cards"
      title={t('parkingStaff.claims.title')}
      subtitle={t('parkingStaff.claims.subtitle')}
      query={useVehicleClaims()}
      renderItem={(claim) => <ClaimCard claim={claim} />}
      skeleton={<PlateCardsSkeleton />}
      empty={{ icon: 'check-all', title: t('parkingStaff.claims.empty'), message: t('parkingStaff.claims.emptyHint') }}
    />
  );
}
