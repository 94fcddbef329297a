import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function ManagerLayout(): ReactElement {
  return <AccessGate access={['manager']} />;
}
