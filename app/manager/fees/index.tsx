import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListScreen, Row, RowGroup, Text } from '@/components/ui';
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
  return (
    <ListScreen
      title={t('fees.title')}
      subtitle={t('feeImports.subtitle')}
      header={
        <>
          <RowGroup>
            <Row
              icon="home-search-outline"
              tone="info"
              title={t('feeImports.lookup')}
              subtitle={t('feeImports.lookupHint')}
              onPress={() => router.push('/manager/fees/lookup')}
            />
          </RowGroup>
          <Text role="heading" variant="section" className="pt-3">
            {t('feeImports.published')}
          </Text>
        </>
      }
      footer={
        <Button
          icon="tray-arrow-up"
          label={t('feeImports.upload')}
          onPress={() => router.push('/manager/fees/upload')}
        />
      }
      query={useFeeMonths()}
      renderItem={(feeMonth) => <MonthRow feeMonth={feeMonth} />}
      empty={{
        icon: 'receipt-text-outline',
        tone: 'warning',
        title: t('feeImports.empty'),
        message: t('feeImports.emptyHint'),
      }}
    />
  );
}
