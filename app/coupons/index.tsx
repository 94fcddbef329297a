import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CouponCard } from '@/components/nearby/CouponCard';
import { ListScreen } from '@/components/ui';
import { useClaimedCoupons } from '@/lib/hooks/use-coupons';

export default function CouponsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      layout="cards"
      title={t('coupons.title')}
      subtitle={t('coupons.subtitle')}
      query={useClaimedCoupons()}
      renderItem={(coupon) => <CouponCard showsPlace coupon={coupon} />}
      empty={{
        icon: 'ticket-percent-outline',
        title: t('coupons.emptyTitle'),
        message: t('coupons.emptyMessage'),
        action: { label: t('coupons.browse'), onPress: () => router.dismissTo('/nearby') },
      }}
    />
  );
}
