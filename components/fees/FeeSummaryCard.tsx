import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components/ui';
import type { FeeSummary } from '@/lib/api/generated/madang.schemas';
import { usePrefetchFeeHistory } from '@/lib/hooks/use-fees';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { formatDifference, getDifferenceTone } from '@/lib/utils/fees';

export function FeeSummaryCard({ summary }: { summary: FeeSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  usePrefetchFeeHistory(summary);
  const captions = [
    t('fees.monthTitle', { month: formatter.formatMonth(summary.month, 'monthName') }),
    t('fees.dueBy', { date: formatter.formatDate(summary.dueDate, 'short') }),
    summary.corrected && t('fees.corrected'),
  ];
  return (
    <Card flush className="flex-row items-center gap-2 p-4" onPress={() => router.push(`/fees/${summary.month}`)}>
      <View className="flex-1">
        <Text variant="secondary">{captions.filter(Boolean).join(' · ')}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text tabular variant="title">
            {formatter.formatAmount(summary.total)}
          </Text>
          {summary.difference !== undefined && (
            <Badge label={formatDifference(summary, formatter)} tone={getDifferenceTone(summary.difference)} />
          )}
        </View>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}
