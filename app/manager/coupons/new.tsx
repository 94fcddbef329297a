import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CouponForm } from '@/components/nearby/CouponForm';
import { QueryGate } from '@/components/ui';
import { usePlace } from '@/lib/hooks/use-places';

export default function NewCouponRoute(): ReactElement {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return (
    <QueryGate query={usePlace(placeId)}>
      {({ place }) => <CouponForm placeId={place.id} placeName={place.name} />}
    </QueryGate>
  );
}
