import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function CalendarLayout(): ReactElement {
  return <AccessGate access={['applicant', 'incoming', 'resident', 'guard', 'manager']} />;
}
