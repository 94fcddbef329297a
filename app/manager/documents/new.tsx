import type { ReactElement } from 'react';

import { DocumentForm } from '@/components/documents/DocumentForm';

export default function NewDocumentRoute(): ReactElement {
  return <DocumentForm />;
}
