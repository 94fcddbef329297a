import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ParkingSettingsForm } from '@/components/parking/ParkingSettingsForm';
import { QueryGate } from '@/components/ui';
import { useParkingSettings } from '@/lib/hooks/use-parking-fees';

export default function ParkingSettingsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate query={useParkingSettings()} title={t('parkingStaff.settings.title')}>
      {(settings) => <ParkingSettingsForm settings={settings} />}
    </QueryGate>
  );
}
