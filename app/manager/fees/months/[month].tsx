import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeeSkeleton } from '@/components/fees/FeeSkeleton';
import { PublishedMonth } from '@/components/fees/PublishedMonth';
import { QueryState, Screen, StateCard } from '@/components/ui';
import { useFeeMonth } from '@/lib/hooks/use-fee-imports';

export default function FeeMonthScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFeeMonth(useLocalSearchParams<{ month: string }>().month);
  if (query.data) return <PublishedMonth feeMonth={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title={t('fees.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<FeeSkeleton />}>
        {() => (
          <StateCard
            icon="receipt-text-outline"
            tone="neutral"
            title={t('feeImports.notPublished')}
            message={t('feeImports.notPublishedHint')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
