import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportColumns } from '@/components/fees/ImportColumns';
import { QueryGate } from '@/components/ui';
import { useFeeImport } from '@/lib/hooks/use-fee-imports';

export default function FeeImportColumnsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFeeImport(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryGate query={query} title={t('feeImports.columns')}>
      {(preview) => <ImportColumns preview={preview} />}
    </QueryGate>
  );
}
