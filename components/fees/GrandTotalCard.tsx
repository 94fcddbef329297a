import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, StatStrip, Text } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';

type Props = {
  totalAmount: number;
  householdCount: number;
  dueDate?: string;
  stats: { label: string; value: string }[];
};

export function GrandTotalCard({ totalAmount, householdCount, dueDate, stats }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card flush>
      <View className="p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="secondary">{t('feeImports.grandTotal')}</Text>
          {dueDate ? (
            <Badge tone="info" label={t('fees.dueBy', { date: formatter.formatDate(dueDate, 'short') })} />
          ) : null}
        </View>
        <Text tabular variant="figure">
          {formatter.formatAmount(totalAmount)}
        </Text>
      </View>
      <StatStrip
        stats={[{ label: t('feeImports.households'), value: formatter.formatNumber(householdCount) }, ...stats]}
      />
    </Card>
  );
}
