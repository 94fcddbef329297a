import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function GateRecordsLayout(): ReactElement {
  return <AccessGate access={['resident', 'guard', 'manager']} />;
}
