import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PublishedMonth } from '@/components/fees/PublishedMonth';
import { QueryState, Screen, StateCard } from '@/components/ui';
import { useFeeMonths } from '@/lib/hooks/use-fee-imports';

export default function FeeMonthScreen(): ReactElement {
  const { t } = useTranslation();
  const { month } = useLocalSearchParams<{ month: string }>();
  const query = useFeeMonths();
  const feeMonth = query.data?.find((candidate) => candidate.month === month);
  if (feeMonth) return <PublishedMonth feeMonth={feeMonth} />;
  return (
    <Screen title={t('fees.title')}>
      <QueryState query={query}>
        {() => <StateCard icon="receipt-text-outline" tone="neutral" title={t('feeImports.notPublished')} />}
      </QueryState>
    </Screen>
  );
}
