import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CouponForm } from '@/components/nearby/CouponForm';
import { QueryGate } from '@/components/ui';
import { useCoupon } from '@/lib/hooks/use-coupons';

export default function EditCouponRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useCoupon(id)}>
      {(coupon) => <CouponForm placeId={coupon.placeId} placeName={coupon.placeName} coupon={coupon} />}
    </QueryGate>
  );
}
