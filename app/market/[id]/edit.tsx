import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListingForm } from '@/components/market/ListingForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useListing } from '@/lib/hooks/use-market';

export default function EditListingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  return (
    <QueryGate skeleton={<SkeletonForm />} query={query}>
      {(listing) => <ListingForm listing={listing} />}
    </QueryGate>
  );
}
