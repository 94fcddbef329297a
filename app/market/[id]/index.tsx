import { ListingSkeleton } from '@/components/market/MarketSkeletons';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListingScreen } from '@/components/market/ListingScreen';
import { QueryGate } from '@/components/ui';
import { useListing } from '@/lib/hooks/use-market';

export default function ListingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  return (
    <QueryGate query={query} skeleton={<ListingSkeleton />}>
      {(listing) => <ListingScreen listing={listing} onRefresh={query.refetch} />}
    </QueryGate>
  );
}
