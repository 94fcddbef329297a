import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftFormScreen } from '@/components/community/DraftFormScreen';
import { ChipsField, NumberField, TextField } from '@/components/form';
import { AttachmentsField, useAttachmentUpload } from '@/components/media';
import { Card } from '@/components/ui';
import type { Listing } from '@/lib/api/generated/madang.schemas';
import { useSaveListing } from '@/lib/hooks/use-market';
import { navigateBack } from '@/lib/utils/navigation';
import { listingSchema } from '@/lib/validations/community';

import { useListingStateOptions } from './ListingParts';

/** Creates a listing, or edits `listing`. */
export function ListingForm({ listing }: { listing?: Listing }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveListing(!listing);
  const { uploadAttachments, progress } = useAttachmentUpload();
  const { title = '', description = '', price = null, state = 'onSale', photoUrls: photos = [] } = listing ?? {};
  return (
    <DraftFormScreen
      draftKey={`listing:${listing?.id ?? 'new'}`}
      schema={listingSchema}
      initialValues={{ ...(listing && { id: listing.id }), title, description, price, state, photos }}
      title={t(listing ? 'market.edit' : 'market.create')}
      subtitle={t('community.nicknameHint')}
      submitLabel={t(listing ? 'common.save' : 'market.publish')}
      onSubmit={async ({ photos: attachments, ...values }) => {
        await save.mutateAsync({ ...values, photoUrls: await uploadAttachments(attachments, values.id) });
        navigateBack();
      }}
    >
      <Card>
        <AttachmentsField
          name="photos"
          label={t('community.photos')}
          hint={t('market.fields.photosHint')}
          progress={progress}
        />
        <TextField name="title" label={t('market.fields.title')} maxLength={60} />
        <NumberField
          name="price"
          label={t('market.fields.price')}
          hint={t('market.fields.priceHint')}
          suffix={t('market.fields.priceSuffix')}
        />
        <TextField
          name="description"
          label={t('market.fields.description')}
          placeholder={t('market.fields.descriptionPlaceholder')}
          multiline
        />
        <ChipsField name="state" label={t('market.fields.state')} options={useListingStateOptions()} />
      </Card>
    </DraftFormScreen>
  );
}
