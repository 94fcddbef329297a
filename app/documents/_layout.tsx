import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function DocumentsLayout(): ReactElement {
  return <AccessGate access={['incoming', 'resident', 'guard', 'manager']} />;
}
