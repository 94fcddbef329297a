import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, RowGroup, useDialogs } from '@/components/ui';
import type { FeeImport } from '@/lib/api/generated/madang.schemas';
import { useUpdateFeeImport } from '@/lib/hooks/use-fee-imports';

const LISTED_ROW_COUNT = 20;

/** Excludes the rows with errors, and shows the rows that are excluded. */
export function ImportExclusions({ preview }: { preview: FeeImport }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const update = useUpdateFeeImport(preview);
  const { errorRows, excludedRows } = preview;
  const rowNames = excludedRows.slice(0, LISTED_ROW_COUNT).map((row) => t('spreadsheet.row', { row }));

  async function excludeErrorRows(): Promise<void> {
    const options = {
      title: t('feeImports.excludeTitle'),
      message: t('feeImports.excludeMessage'),
      confirmLabel: t('feeImports.exclude'),
    };
    if (await confirmAction(options)) update.mutate({ excludedRows: [...excludedRows, ...errorRows] });
  }

  return (
    <>
      {errorRows.length > 0 && (
        <Button
          variant="neutral"
          label={t('feeImports.excludeRows', { count: errorRows.length })}
          loading={update.isPending}
          onPress={excludeErrorRows}
        />
      )}
      {excludedRows.length > 0 && (
        <RowGroup>
          <Row
            icon="playlist-remove"
            tone="neutral"
            title={t('feeImports.excludedRows', { count: excludedRows.length })}
            subtitle={rowNames.join(', ') + (excludedRows.length > rowNames.length ? ' …' : '')}
            trailing={
              <Button
                variant="link"
                label={t('feeImports.includeRows')}
                loading={update.isPending}
                onPress={() => update.mutate({ excludedRows: [] })}
              />
            }
          />
        </RowGroup>
      )}
    </>
  );
}
