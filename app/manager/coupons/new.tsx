import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CouponForm } from '@/components/nearby/CouponForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { usePlace } from '@/lib/hooks/use-places';

export default function NewCouponRoute(): ReactElement {
  const { t } = useTranslation();
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return (
    <QueryGate query={usePlace(placeId)} title={t('coupons.create')} skeleton={<SkeletonForm />}>
      {({ place }) => <CouponForm placeId={place.id} placeName={place.name} />}
    </QueryGate>
  );
}
