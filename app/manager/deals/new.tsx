import type { ReactElement } from 'react';

import { DealForm } from '@/components/shop/DealForm';

export default function NewDealRoute(): ReactElement {
  return <DealForm />;
}
