import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function NotificationsLayout(): ReactElement {
  return <AccessGate />;
}
