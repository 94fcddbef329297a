import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function HouseholdCallLayout(): ReactElement {
  return <AccessGate access={['guard', 'manager']} />;
}
