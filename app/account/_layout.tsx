import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function AccountLayout(): ReactElement {
  return <AccessGate />;
}
