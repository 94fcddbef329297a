import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Row, RowGroup, Screen, Section } from '@/components/ui';
import type { FeeMonth } from '@/lib/api/generated/madang.schemas';
import { useFeeMonths } from '@/lib/hooks/use-fee-imports';
import { useFormatter } from '@/lib/hooks/use-formatter';

function MonthRow({
  feeMonth: { month, householdCount, totalAmount, revisions },
}: {
  feeMonth: FeeMonth;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const details = [
    t('feeImports.householdCount', { count: householdCount, total: formatter.formatNumber(householdCount) }),
    revisions.length > 1 && t('feeImports.revised', { count: revisions.length - 1 }),
  ];
  return (
    <Row
      title={formatter.formatMonth(month)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatter.formatAmount(totalAmount)}
      onPress={() => router.push(`/manager/fees/months/${month}`)}
    />
  );
}

export default function FeeMonthsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFeeMonths();
  return (
    <Screen
      title={t('fees.title')}
      subtitle={t('feeImports.subtitle')}
      onRefresh={query.refetch}
      footer={
        <Button
          icon="tray-arrow-up"
          label={t('feeImports.upload')}
          onPress={() => router.push('/manager/fees/upload')}
        />
      }
    >
      <RowGroup>
        <Row
          icon="home-search-outline"
          tone="info"
          title={t('feeImports.lookup')}
          subtitle={t('feeImports.lookupHint')}
          onPress={() => router.push('/manager/fees/lookup')}
        />
      </RowGroup>
      <Section title={t('feeImports.published')}>
        <QueryState
          query={query}
          empty={{
            icon: 'receipt-text-outline',
            tone: 'warning',
            title: t('feeImports.empty'),
            message: t('feeImports.emptyHint'),
          }}
        >
          {(feeMonths) => (
            <RowGroup>
              {feeMonths.map((feeMonth) => (
                <MonthRow key={feeMonth.month} feeMonth={feeMonth} />
              ))}
            </RowGroup>
          )}
        </QueryState>
      </Section>
    </Screen>
  );
}
