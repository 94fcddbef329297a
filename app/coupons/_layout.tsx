import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function CouponsLayout(): ReactElement {
  return <AccessGate access={['incoming', 'resident']} />;
}
