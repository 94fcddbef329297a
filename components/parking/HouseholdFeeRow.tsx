import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '@/components/ui';
import type { HouseholdParkingSummary } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

export function HouseholdFeeRow({
  household,
  onPress,
}: {
  household: HouseholdParkingSummary;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { unit, vehicleCount, hasOwnTerms, monthlyFee } = household;
  const description = [
    t('parking.vehicleCount', { count: vehicleCount }),
    hasOwnTerms && t('parkingStaff.households.ownTerms'),
  ];
  return (
    <Row
      title={formatter.formatUnit(unit)}
      subtitle={description.filter(Boolean).join(' · ')}
      trailing={
        monthlyFee > 0 ? (
          <Badge tone="warning" label={formatter.formatAmount(monthlyFee)} />
        ) : (
          <Badge tone="success" label={t('parking.free')} />
        )
      }
      onPress={onPress}
    />
  );
}
