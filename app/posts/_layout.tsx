import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function PostsLayout(): ReactElement {
  return <AccessGate access={['resident', 'manager']} />;
}
