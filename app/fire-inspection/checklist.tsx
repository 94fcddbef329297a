import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ChecklistForm } from '@/components/fire-inspection/ChecklistForm';
import { QueryGate } from '@/components/ui';
import { useHouseholdFireInspection } from '@/lib/hooks/use-fire-inspections';

export default function FireChecklistRoute(): ReactElement {
  return (
    <QueryGate query={useHouseholdFireInspection()}>
      {({ inspection, answers }) =>
        inspection ? <ChecklistForm inspection={inspection} answers={answers} /> : <Redirect href="/fire-inspection" />
      }
    </QueryGate>
  );
}
