import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function VotesLayout(): ReactElement {
  return <AccessGate access={['resident', 'manager']} />;
}
