import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function ChatsLayout(): ReactElement {
  return <AccessGate access={['resident']} />;
}
