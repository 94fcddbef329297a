import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function FireInspectionLayout(): ReactElement {
  return <AccessGate access={['resident']} />;
}
