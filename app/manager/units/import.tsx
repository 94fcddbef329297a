import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen, useSchemaForm } from '@/components/form';
import { SpreadsheetField } from '@/components/spreadsheet/SpreadsheetField';
import { Card, KeyValueRow, Text } from '@/components/ui';
import { UnitImportPreview } from '@/components/units/UnitImportPreview';
import { usePreviewUnitImport } from '@/lib/hooks/use-units';
import { unitImportSchema } from '@/lib/validations/unit';

export default function ImportUnitsRoute(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(unitImportSchema, { file: null });
  const preview = usePreviewUnitImport();

  function discardPreview(): void {
    form.reset();
    preview.reset();
  }

  if (preview.data) return <UnitImportPreview preview={preview.data} onDiscard={discardPreview} />;
  return (
    <FormScreen
      form={form}
      confirmsDiscard={false}
      title={t('units.import.title')}
      subtitle={t('units.import.subtitle')}
      summary={t('units.import.checkSummary')}
      submitLabel={t('units.import.check')}
      onSubmit={({ file }) => preview.mutateAsync(file)}
    >
      <Card>
        <SpreadsheetField name="file" label={t('units.import.file')} uploadError={preview.error} />
      </Card>
      <Card title={t('units.import.columns')}>
        <View className="-my-2">
          <KeyValueRow label={t('units.import.required')} value={t('units.import.requiredColumns')} />
          <KeyValueRow label={t('units.import.optional')} value={t('units.import.optionalColumns')} />
        </View>
        <Text variant="caption">{t('units.import.columnsHint')}</Text>
      </Card>
    </FormScreen>
  );
}
