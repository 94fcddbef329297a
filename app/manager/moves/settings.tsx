import type { ReactElement } from 'react';

import { SlotSettingsForm } from '@/components/moves/SlotSettingsForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useSlotSettings } from '@/lib/hooks/use-slots';

export default function SlotSettingsRoute(): ReactElement {
  return (
    <QueryGate skeleton={<SkeletonForm />} query={useSlotSettings()}>
      {(settings) => <SlotSettingsForm settings={settings} />}
    </QueryGate>
  );
}
