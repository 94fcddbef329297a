import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DealForm } from '@/components/shop/DealForm';
import { QueryGate } from '@/components/ui';
import { useDeal } from '@/lib/hooks/use-deals';

export default function EditDealRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useDeal(id)}>{(deal) => <DealForm deal={deal} />}</QueryGate>;
}
