import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function NearbyLayout(): ReactElement {
  return <AccessGate access={['incoming', 'resident', 'manager']} />;
}
