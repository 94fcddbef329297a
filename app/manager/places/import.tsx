import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipsField, FormScreen, useSchemaForm } from '@/components/form';
import { listCategoryOptions, parseCategory } from '@/components/nearby/categories';
import { ImportPreview } from '@/components/nearby/ImportPreview';
import { SpreadsheetField } from '@/components/spreadsheet/SpreadsheetField';
import { Card } from '@/components/ui';
import { usePreviewPlaceImport } from '@/lib/hooks/use-places';
import { placeImportSchema } from '@/lib/validations/neighbourhood';

export default function PlaceImportRoute(): ReactElement {
  const { t } = useTranslation();
  const { category } = useLocalSearchParams<{ category?: string }>();
  const upload = usePreviewPlaceImport();
  const form = useSchemaForm(placeImportSchema, { category: parseCategory(category), file: null });
  if (upload.isSuccess)
    return <ImportPreview preview={upload.data} fileName={upload.variables.file.name} onBack={upload.reset} />;
  return (
    <FormScreen
      form={form}
      title={t('nearby.import.title')}
      confirmsDiscard={false}
      submitLabel={t('nearby.import.preview')}
      onSubmit={upload.mutateAsync}
    >
      <Card>
        <ChipsField name="category" label={t('nearby.fields.category')} options={listCategoryOptions()} />
        <SpreadsheetField
          name="file"
          label={t('nearby.import.file')}
          hint={t('nearby.import.hint')}
          uploadError={upload.error}
        />
      </Card>
    </FormScreen>
  );
}
