import type { ReactElement } from 'react';

import { PassForm } from '@/components/parking/PassForm';
import { AccessGate } from '@/components/shell/AccessGate';

export default function NewVisitorRoute(): ReactElement {
  return (
    <AccessGate access={['resident']}>
      <PassForm />
    </AccessGate>
  );
}
