import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentForm } from '@/components/documents/DocumentForm';
import { QueryGate } from '@/components/ui';
import { useDocument } from '@/lib/hooks/use-documents';

export default function EditDocumentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useDocument(id)}>{(document) => <DocumentForm document={document} />}</QueryGate>;
}
