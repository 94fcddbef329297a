import type { ReactElement } from 'react';

import { SlotRequestForm } from '@/components/moves/SlotRequestForm';

export default function NewSlotRequestRoute(): ReactElement {
  return <SlotRequestForm />;
}
