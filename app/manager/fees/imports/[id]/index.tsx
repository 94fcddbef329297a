import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeeSkeleton } from '@/components/fees/FeeSkeleton';
import { ImportPreview } from '@/components/fees/ImportPreview';
import { QueryGate } from '@/components/ui';
import { useFeeImport } from '@/lib/hooks/use-fee-imports';

export default function FeeImportScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFeeImport(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryGate query={query} title={t('feeImports.preview')} skeleton={<FeeSkeleton />}>
      {(preview) => <ImportPreview preview={preview} onRefresh={query.refetch} />}
    </QueryGate>
  );
}
