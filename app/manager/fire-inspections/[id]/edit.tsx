import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PeriodForm } from '@/components/fire-inspection/PeriodForm';
import { QueryGate } from '@/components/ui';
import { useFireInspectionProgress } from '@/lib/hooks/use-fire-inspections';

export default function EditFireInspectionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useFireInspectionProgress(id)}>
      {({ inspection }) => <PeriodForm inspection={inspection} />}
    </QueryGate>
  );
}
