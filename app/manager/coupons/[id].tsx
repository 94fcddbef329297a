import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CouponForm } from '@/components/nearby/CouponForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useCoupon } from '@/lib/hooks/use-coupons';

export default function EditCouponRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useCoupon(id)} title={t('coupons.edit')} skeleton={<SkeletonForm />}>
      {(coupon) => <CouponForm placeId={coupon.placeId} placeName={coupon.placeName} coupon={coupon} />}
    </QueryGate>
  );
}
