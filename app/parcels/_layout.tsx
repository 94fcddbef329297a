import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function ParcelsLayout(): ReactElement {
  return <AccessGate access={['resident', 'guard', 'manager']} />;
}
