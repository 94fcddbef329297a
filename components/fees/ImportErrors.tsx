import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRows } from '@/components/spreadsheet/ExpandableRows';
import { ProblemList } from '@/components/spreadsheet/ProblemList';
import { Button, Row, Section, useDialogs } from '@/components/ui';
import type { FeeImport, SpreadsheetProblem } from '@/lib/api/generated/madang.schemas';
import { useUpdateFeeImport } from '@/lib/hooks/use-fee-imports';

/** The errors and the excluded rows. Rows are excluded and restored singly or all together. */
export function ImportErrors({ preview }: { preview: FeeImport }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const update = useUpdateFeeImport(preview);
  const { errors, errorCount, errorRows, excludedRows } = preview;

  function saveExcludedRows(rows: number[]): void {
    // A second change would be built on the rows from before the first.
    if (!update.isPending) update.mutate({ excludedRows: [...rows].sort((left, right) => left - right) });
  }

  async function confirmExcludingAll(): Promise<void> {
    const options = {
      title: t('feeImports.excludeTitle'),
      message: t('feeImports.excludeMessage'),
      confirmLabel: t('feeImports.exclude'),
    };
    if (await confirmAction(options)) saveExcludedRows([...excludedRows, ...errorRows]);
  }

  function renderRowButton(label: string, rows: number[]): ReactElement {
    return <Button variant="link" label={label} disabled={update.isPending} onPress={() => saveExcludedRows(rows)} />;
  }

  function renderExcludeButton({ row }: SpreadsheetProblem): ReactNode {
    return errorRows.includes(row) && renderRowButton(t('feeImports.exclude'), [...excludedRows, row]);
  }

  function renderExcludedRow(row: number): ReactElement {
    const otherRows = excludedRows.filter((other) => other !== row);
    return (
      <Row
        key={row}
        icon="playlist-remove"
        tone="neutral"
        title={t('spreadsheet.row', { row })}
        subtitle={t('feeImports.excludedHint')}
        trailing={renderRowButton(t('feeImports.includeRow'), otherRows)}
      />
    );
  }

  const includeAll = { label: t('feeImports.includeRows'), onPress: () => saveExcludedRows([]) };
  return (
    <>
      <ProblemList problems={errors} totalCount={errorCount} renderAction={renderExcludeButton} />
      {errorRows.length > 1 && (
        <Button
          variant="neutral"
          label={t('feeImports.excludeRows', { count: errorRows.length })}
          loading={update.isPending}
          onPress={confirmExcludingAll}
        />
      )}
      {excludedRows.length > 0 && (
        <Section
          title={t('feeImports.excludedRows', { count: excludedRows.length })}
          action={excludedRows.length > 1 ? includeAll : undefined}
        >
          <ExpandableRows items={excludedRows} renderRow={renderExcludedRow} />
        </Section>
      )}
    </>
  );
}
