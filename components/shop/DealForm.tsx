import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ChipsField, DateField, FormScreen, NumberField, TextField, useSchemaForm } from '@/components/form';
import { AttachmentsField, useAttachmentUpload } from '@/components/media';
import { Card } from '@/components/ui';
import { type Deal, DealKind } from '@/lib/api/generated/madang.schemas';
import { useSaveDeal } from '@/lib/hooks/use-deals';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { navigateBack } from '@/lib/utils/navigation';
import { dealSchema } from '@/lib/validations/neighbourhood';

/** Creates a deal, or edits `deal`. */
export function DealForm({ deal }: { deal?: Deal }): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const save = useSaveDeal(deal?.id);
  const { uploadAttachments, progress } = useAttachmentUpload();
  const form = useSchemaForm(dealSchema, {
    kind: 'shopping',
    title: '',
    description: '',
    checkoutUrl: '',
    endDate: '',
    ...deal,
    photos: deal?.photoUrl ? [deal.photoUrl] : [],
  });
  const kinds = Object.values(DealKind).map((value) => ({ value, label: t(`shop.kinds.${value}`) }));

  async function submitDeal({ photos, ...values }: z.output<typeof dealSchema>): Promise<void> {
    const [photoUrl] = await uploadAttachments(photos);
    await save.mutateAsync({ ...values, photoUrl });
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(deal ? 'shop.edit' : 'shop.create')}
      summary={deal ? undefined : t('shop.notifySummary')}
      submitLabel={t('common.save')}
      onSubmit={submitDeal}
    >
      <Card>
        <ChipsField name="kind" label={t('shop.fields.kind')} options={kinds} />
        <TextField name="title" label={t('shop.fields.title')} maxLength={80} />
        <AttachmentsField name="photos" label={t('shop.fields.photo')} maxCount={1} progress={progress} />
        <TextField name="description" label={t('shop.fields.description')} multiline />
      </Card>
      <Card>
        <NumberField name="price" label={t('shop.fields.price')} hint={t('shop.fields.priceHint')} />
        <NumberField name="discountPercent" label={t('shop.fields.discount')} suffix="%" maxLength={2} />
        <TextField
          name="checkoutUrl"
          label={t('shop.fields.checkoutUrl')}
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <DateField name="endDate" label={t('shop.fields.endDate')} minDate={deal ? undefined : today} />
      </Card>
    </FormScreen>
  );
}
