import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { QueryGate } from '@/components/ui';
import type { UnitDetail } from '@/lib/api/generated/madang.schemas';
import { useUnit } from '@/lib/hooks/use-units';

type Props = { title: string; skeleton?: ReactNode; children: (unit: UnitDetail) => ReactNode };

/** Loads the unit of the route parameter `id`. */
export function UnitGate(props: Props): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useUnit(id)} {...props} />;
}
