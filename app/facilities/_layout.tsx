import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function FacilitiesLayout(): ReactElement {
  return <AccessGate access={['resident', 'manager']} />;
}
