import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, SelectField, useSchemaForm } from '@/components/form';
import { SpreadsheetField } from '@/components/spreadsheet/SpreadsheetField';
import { Card, Row, RowGroup } from '@/components/ui';
import { useShareFeeTemplate, useUploadFeeFile } from '@/lib/hooks/use-fee-imports';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { getMonthOf, shiftMonth } from '@/lib/utils/dates';
import { getUsualDueDate, isMonth } from '@/lib/utils/fees';
import { type FeeUpload, feeUploadSchema } from '@/lib/validations/fees';

/** The current month and the five years that the server keeps. */
const SELECTABLE_MONTH_COUNT = 62;

export default function FeeUploadScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const params = useLocalSearchParams<{ month?: string; dueDate?: string }>();
  const upload = useUploadFeeFile();
  const template = useShareFeeTemplate();
  const currentMonth = getMonthOf(formatter.getToday());
  const month = isMonth(params.month) ? params.month : shiftMonth(currentMonth, -1);
  const form = useSchemaForm(feeUploadSchema, { month, dueDate: params.dueDate ?? getUsualDueDate(month), file: null });
  const monthOptions = Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) => {
    const value = shiftMonth(currentMonth, -index);
    return { value, label: formatter.formatMonth(value) };
  });

  useEffect(
    () =>
      form.subscribe({
        name: 'month',
        exact: true,
        formState: { values: true },
        callback: ({ name, values }) => name === 'month' && form.setValue('dueDate', getUsualDueDate(values.month)),
      }),
    [form],
  );

  async function showPreview(values: FeeUpload): Promise<void> {
    const { id } = await upload.mutateAsync(values);
    router.push(`/manager/fees/imports/${id}`);
  }

  return (
    <FormScreen
      form={form}
      title={t('feeImports.upload')}
      subtitle={t('feeImports.subtitle')}
      summary={t('feeImports.previewHint')}
      submitLabel={t('feeImports.preview')}
      onSubmit={showPreview}
    >
      <Card>
        <SelectField
          name="month"
          label={t('feeImports.billingMonth')}
          hint={t('feeImports.billingMonthHint')}
          options={monthOptions}
        />
        <DateField name="dueDate" label={t('fees.dueDate')} />
        <SpreadsheetField
          name="file"
          label={t('feeImports.file')}
          hint={t('feeImports.fileHint')}
          uploadError={upload.error}
        />
      </Card>
      <RowGroup>
        <Row
          icon="file-download-outline"
          tone="info"
          title={t('feeImports.template')}
          subtitle={t(template.isPending ? 'common.loading' : 'feeImports.templateHint')}
          onPress={() => !template.isPending && template.mutate()}
        />
      </RowGroup>
    </FormScreen>
  );
}
