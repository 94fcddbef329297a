import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, StatStrip, Text } from '@/components/ui';
import type { FeeStatement } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { toneColors } from '@/lib/theme';
import { type ChartMonth, formatDifference, getDifferenceTone } from '@/lib/utils/fees';

import { FeeChart } from './FeeChart';

type Props = { statement: FeeStatement; chartMonths: ChartMonth[]; onMonthChange: (month: string) => void };

export function TotalCard({ statement, chartMonths, onMonthChange }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { summary, areaAverage, lastYearTotal } = statement;
  const month = formatter.formatMonth(summary.month, 'monthName');
  const stats = [
    { label: t('fees.areaAverage'), amount: areaAverage },
    { label: t('fees.lastYear', { month }), amount: lastYearTotal },
  ].flatMap(({ label, amount }) => (amount === undefined ? [] : [{ label, value: formatter.formatAmount(amount) }]));
  return (
    <Card flush>
      <View className="p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="secondary">
            {t('fees.monthTitle', { month })}
          </Text>
          <Badge tone="info" label={t('fees.dueBy', { date: formatter.formatDate(summary.dueDate, 'short') })} />
        </View>
        <Text tabular variant="figure">
          {formatter.formatAmount(summary.total)}
        </Text>
        <View accessible className="flex-row flex-wrap gap-x-1.5">
          <Text variant="secondary">{t('fees.versusLastMonth')}</Text>
          <Text strong tabular variant="secondary" color={toneColors[getDifferenceTone(summary.difference)].foreground}>
            {formatDifference(summary, formatter)}
          </Text>
        </View>
      </View>
      <FeeChart months={chartMonths} selectedMonth={summary.month} onSelect={onMonthChange} />
      {stats.length > 0 && <StatStrip stats={stats} />}
    </Card>
  );
}
