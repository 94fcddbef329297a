import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Sheet, Text } from '@/components/ui';
import type { Coupon } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

/** The QR code stays black on white in both themes, since scanners expect that. */
export function CouponSheet({ coupon, onClose }: { coupon: Coupon; onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { code } = coupon;
  if (code === undefined) return null;
  return (
    <Sheet title={coupon.placeName} onClose={onClose}>
      <View className="items-center gap-2 pb-4">
        <Text variant="title" className="text-center">
          {coupon.title}
        </Text>
        {coupon.terms !== '' && (
          <Text variant="secondary" className="text-center">
            {coupon.terms}
          </Text>
        )}
        <View
          accessible
          role="img"
          aria-label={t('coupons.qrLabel', { code })}
          className="my-2 overflow-hidden rounded-card border border-border"
        >
          <QRCode value={code} size={216} quietZone={32} />
        </View>
        <Text selectable tabular variant="title" color="primary" className="text-center">
          {code}
        </Text>
        <Text
          variant="secondary"
          className="text-center"
        >{`${t('coupons.validUntil', { date: formatter.formatDate(coupon.expiryDate) })}\n${t('coupons.codeHint')}`}</Text>
      </View>
    </Sheet>
  );
}
