import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Row, RowGroup, Screen } from '@/components/ui';
import type { FeeImport } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { formatPercentTenths } from '@/lib/utils/fees';

import { GrandTotalCard } from './GrandTotalCard';
import { ImportErrors } from './ImportErrors';
import { ImportFooter } from './ImportFooter';
import { ImportWarnings } from './ImportWarnings';

type Props = { preview: FeeImport; onRefresh: () => Promise<unknown> };

export function ImportPreview({ preview, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { columns, errorCount, addedCount, correctedCount } = preview;
  const chargeCount = columns.filter(({ role }) => role === 'charge').length;
  const hasTotalColumn = columns.some(({ role }) => role === 'total' || role === 'amountDue');
  const isValid = errorCount === 0 && preview.householdCount > 0;
  const stats = [
    { label: t('feeImports.charges'), value: formatter.formatNumber(chargeCount) },
    { label: t('feeImports.versusLastMonth'), value: formatPercentTenths(preview.percentTenths) },
  ];
  return (
    <Screen
      title={t('feeImports.previewTitle', { month: formatter.formatMonth(preview.month) })}
      subtitle={preview.fileName}
      footer={<ImportFooter preview={preview} />}
      onRefresh={onRefresh}
    >
      <GrandTotalCard
        totalAmount={preview.totalAmount}
        householdCount={preview.householdCount}
        dueDate={preview.dueDate}
        stats={stats}
      />
      {isValid && hasTotalColumn && (
        <Callout tone="success" icon="check-circle-outline" message={t('feeImports.reconciled')} />
      )}
      {isValid && !hasTotalColumn && (
        <Callout tone="warning" icon="alert-outline" message={t('feeImports.notReconciled')} />
      )}
      {isValid && preview.revisionNumber > 1 && (
        <Callout
          icon="pencil-outline"
          message={t('feeImports.revisionNotice', { corrected: correctedCount, added: addedCount })}
        />
      )}
      <RowGroup>
        <Row
          icon="table-column"
          tone="info"
          title={t('feeImports.columns')}
          subtitle={t('feeImports.columnsSummary', { count: chargeCount })}
          onPress={() => router.push(`/manager/fees/imports/${preview.id}/columns`)}
        />
      </RowGroup>
      <ImportErrors preview={preview} />
      <ImportWarnings preview={preview} />
    </Screen>
  );
}
