import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import type { Coupon } from '@/lib/api/generated/madang.schemas';
import { useDeleteCoupon, useSaveCoupon } from '@/lib/hooks/use-coupons';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { navigateBack } from '@/lib/utils/navigation';
import { couponSchema } from '@/lib/validations/neighbourhood';

type Props = { placeId: string; placeName: string; coupon?: Coupon };

/** Creates a coupon for the place, or edits `coupon`. */
export function CouponForm({ placeId, placeName, coupon }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const save = useSaveCoupon(placeId, coupon?.id);
  const deletion = useDeleteCoupon();
  const form = useSchemaForm(couponSchema, { title: '', terms: '', code: '', expiryDate: '', ...coupon });
  return (
    <FormScreen
      form={form}
      title={t(coupon ? 'coupons.edit' : 'coupons.create')}
      subtitle={placeName}
      actions={
        coupon && (
          <RemovalButton
            title={t('coupons.deleteTitle')}
            message={t('coupons.deleteMessage')}
            onConfirm={() => deletion.mutate(coupon.id, { onSuccess: navigateBack })}
          />
        )
      }
      confirmsDiscard={deletion.isIdle || deletion.isError}
      summary={coupon ? undefined : t('shop.notifySummary')}
      submitLabel={t('common.save')}
      onSubmit={(values) => save.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <TextField name="title" label={t('coupons.fields.title')} maxLength={80} />
        <TextField name="terms" label={t('coupons.fields.terms')} maxLength={500} />
        <TextField
          name="code"
          label={t('coupons.fields.code')}
          hint={t('coupons.fields.codeHint')}
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={32}
        />
        <DateField name="expiryDate" label={t('coupons.fields.expiryDate')} minDate={coupon ? undefined : today} />
      </Card>
    </FormScreen>
  );
}
