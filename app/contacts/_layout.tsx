import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';

export default function ContactsLayout(): ReactElement {
  return <AccessGate access={['applicant', 'incoming', 'resident', 'guard', 'manager']} />;
}
