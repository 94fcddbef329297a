import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconChip, Text } from '@/components/ui';
import type { Coupon } from '@/lib/api/generated/madang.schemas';
import { useClaimCoupon } from '@/lib/hooks/use-coupons';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { joinClasses } from '@/lib/utils/class-names';

import { CouponSheet } from './CouponSheet';

function ResidentAction({ coupon }: { coupon: Coupon }): ReactElement {
  const { t } = useTranslation();
  const claim = useClaimCoupon();
  const [openCoupon, setOpenCoupon] = useState<Coupon>();
  return (
    <>
      {coupon.claimedAt ? (
        <Button
          variant="soft"
          className="grow"
          icon="qrcode"
          label={t('coupons.show')}
          onPress={() => setOpenCoupon(coupon)}
        />
      ) : (
        <Button
          variant="soft"
          className="grow"
          icon="tray-arrow-down"
          label={t('coupons.claim')}
          loading={claim.isPending}
          onPress={() => claim.mutate(coupon.id, { onSuccess: setOpenCoupon })}
        />
      )}
      {openCoupon && <CouponSheet coupon={openCoupon} onClose={() => setOpenCoupon(undefined)} />}
    </>
  );
}

/** An expired coupon is greyed out and offers no code. */
export function CouponCard({ coupon, showsPlace }: { coupon: Coupon; showsPlace?: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isManager = useProfile().access === 'manager';
  const isExpired = coupon.expiryDate < formatter.getToday();
  const details = [
    t('coupons.validUntil', { date: formatter.formatDate(coupon.expiryDate) }),
    coupon.claimCount !== undefined && t('coupons.claimCount', { count: coupon.claimCount }),
  ];
  return (
    <View className={joinClasses('rounded-card border border-border', isExpired ? 'bg-surfaceMuted' : 'bg-surface')}>
      <View className="flex-row items-start gap-3 p-4">
        <IconChip icon="ticket-percent-outline" tone={isExpired ? 'neutral' : 'danger'} />
        <View className="flex-1">
          {showsPlace && <Text variant="caption">{coupon.placeName}</Text>}
          <Text variant="section" color={isExpired ? 'textSecondary' : 'text'}>
            {coupon.title}
          </Text>
          {coupon.terms !== '' && <Text variant="secondary">{coupon.terms}</Text>}
          <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
          {isExpired && (
            <Text strong variant="secondary">
              {t('coupons.expired')}
            </Text>
          )}
        </View>
      </View>
      {(isManager || !isExpired) && (
        <View className="flex-row flex-wrap gap-2 border-t border-dashed border-border p-3">
          {showsPlace && (
            <Button
              variant="neutral"
              label={t('coupons.openPlace')}
              onPress={() => router.push(`/nearby/${coupon.placeId}`)}
              className="grow"
            />
          )}
          {isManager ? (
            <Button
              variant="link"
              className="grow"
              label={t('coupons.edit')}
              onPress={() => router.push(`/manager/coupons/${coupon.id}`)}
            />
          ) : (
            <ResidentAction key={coupon.id} coupon={coupon} />
          )}
        </View>
      )}
    </View>
  );
}
