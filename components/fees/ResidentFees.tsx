import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui';
import { useFeeHistory } from '@/lib/hooks/use-fees';

import { StatementScreen } from './StatementScreen';

export function ResidentFees({ month }: { month?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatementScreen
      query={useFeeHistory()}
      month={month}
      onMonthChange={(next) => router.setParams({ month: next })}
      title={t('fees.title')}
      empty={{ title: t('fees.empty'), message: t('fees.emptyHint') }}
    >
      <RowGroup>
        <Row
          icon="file-certificate-outline"
          title={t('fees.certificate.title')}
          subtitle={t('fees.certificate.hint')}
          onPress={() => router.push('/fees/certificate')}
        />
      </RowGroup>
    </StatementScreen>
  );
}
