import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentForm } from '@/components/documents/DocumentForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useDocument } from '@/lib/hooks/use-documents';

export default function EditDocumentRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useDocument(id)} title={t('documents.edit')} skeleton={<SkeletonForm fieldCount={3} />}>
      {(document) => <DocumentForm document={document} />}
    </QueryGate>
  );
}
