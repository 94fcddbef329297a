import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimCard } from '@/components/parking/ClaimCard';
import { ListScreen } from '@/components/ui';
import { useVehicleClaims } from '@/lib/hooks/use-vehicles';

export default function VehicleClaimsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      layout="cards"
      title={t('parking.claims.title')}
      subtitle={t('parking.claims.subtitle')}
      query={useVehicleClaims()}
      renderItem={(claim) => <ClaimCard claim={claim} />}
      empty={{ icon: 'check-all', title: t('parking.claims.empty'), message: t('parking.claims.emptyHint') }}
    />
  );
}
