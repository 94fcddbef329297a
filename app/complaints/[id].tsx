import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ComplaintScreen } from '@/components/complaints/ComplaintScreen';
import { QueryGate, SkeletonCards } from '@/components/ui';
import { useComplaint } from '@/lib/hooks/use-complaints';

export default function ComplaintRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useComplaint(id);
  return (
    <QueryGate query={query} skeleton={<SkeletonCards />}>
      {(complaint) => <ComplaintScreen complaint={complaint} onRefresh={query.refetch} />}
    </QueryGate>
  );
}
