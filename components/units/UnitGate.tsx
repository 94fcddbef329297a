import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { QueryGate } from '@/components/ui';
import type { UnitDetail } from '@/lib/api/generated/madang.schemas';
import { useUnit } from '@/lib/hooks/use-units';

/** Loads the unit of the route parameter `id`. */
export function UnitGate({
  title,
  children,
}: {
  title: string;
  children: (unit: UnitDetail) => ReactNode;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useUnit(id)} title={title}>
      {children}
    </QueryGate>
  );
}
