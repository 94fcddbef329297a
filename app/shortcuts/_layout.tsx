import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function ShortcutsLayout(): ReactElement {
  return <AccessGate access={['incoming', 'resident']} />;
}
