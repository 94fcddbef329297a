import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeeSkeleton } from '@/components/fees/FeeSkeleton';
import { HouseholdFeeRow } from '@/components/parking/HouseholdFeeRow';
import { Button, Card, ListScreen, MonthSelector, StatStrip, Text } from '@/components/ui';
import type { HouseholdParkingSummary } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useExportParkingCharges, useParkingCharges } from '@/lib/hooks/use-parking-fees';
import { getMonthOf } from '@/lib/utils/dates';

function ChargeTotals({
  charges,
  isMonthOpen,
}: {
  charges: HouseholdParkingSummary[];
  isMonthOpen: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const chargedCount = charges.filter((charge) => charge.monthlyFee > 0).length;
  return (
    <Card flush>
      <View className="gap-1 p-4">
        <Text variant="caption">
          {t(isMonthOpen ? 'parkingStaff.charges.totalSoFar' : 'parkingStaff.charges.total')}
        </Text>
        <Text tabular variant="figure">
          {formatter.formatAmount(charges.reduce((total, charge) => total + charge.monthlyFee, 0))}
        </Text>
        <Text variant="caption">{t('parkingStaff.charges.basis')}</Text>
      </View>
      <StatStrip
        stats={[
          { label: t('parkingStaff.charges.householdCount'), value: formatter.formatNumber(charges.length) },
          { label: t('parkingStaff.charges.chargedCount'), value: formatter.formatNumber(chargedCount) },
        ]}
      />
    </Card>
  );
}

export default function ParkingChargesRoute(): ReactElement {
  const { t } = useTranslation();
  const currentMonth = getMonthOf(useFormatter().getToday());
  const [month, setMonth] = useState(currentMonth);
  const query = useParkingCharges(month);
  const exportCharges = useExportParkingCharges();
  const charges = query.data ?? [];
  return (
    <ListScreen
      title={t('parkingStaff.charges.title')}
      headerCenter={<MonthSelector month={month} onMonthChange={setMonth} maxMonth={currentMonth} />}
      header={charges.length > 0 && <ChargeTotals charges={charges} isMonthOpen={month === currentMonth} />}
      footer={
        <Button
          icon="export-variant"
          label={t('parkingStaff.charges.export')}
          disabled={charges.length === 0}
          loading={exportCharges.isPending}
          onPress={() => exportCharges.mutate(month)}
        />
      }
      query={query}
      renderItem={(charge) => <HouseholdFeeRow household={charge} />}
      skeleton={
        <View className="gap-3">
          <FeeSkeleton />
        </View>
      }
      empty={{
        icon: 'car-off',
        tone: 'neutral',
        title: t('parkingStaff.charges.empty'),
        message: t('parkingStaff.charges.emptyHint'),
      }}
    />
  );
}
