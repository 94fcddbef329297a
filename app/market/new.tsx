import type { ReactElement } from 'react';

import { ListingForm } from '@/components/market/ListingForm';
import { AccessGate } from '@/components/shell/AccessGate';

export default function NewListingRoute(): ReactElement {
  return (
    <AccessGate access={['resident']}>
      <ListingForm />
    </AccessGate>
  );
}
