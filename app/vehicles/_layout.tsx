import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function VehiclesLayout(): ReactElement {
  return <AccessGate access={['resident']} />;
}
