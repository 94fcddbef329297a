import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FieldRow, FormScreen, NumberField, TextField, TimeField, useSchemaForm } from '@/components/form';
import { AttachmentsField, useAttachmentUpload } from '@/components/media';
import { Card } from '@/components/ui';
import type { Facility } from '@/lib/api/generated/madang.schemas';
import { useSaveFacility } from '@/lib/hooks/use-facilities';
import { navigateBack } from '@/lib/utils/navigation';
import { facilitySchema } from '@/lib/validations/facility';

const defaults = {
  name: '',
  location: '',
  description: '',
  opensDaysBefore: 7,
  opensAtTime: '09:00',
  weeklyLimit: null,
};

/** Creates a facility, or edits `facility`. */
export function FacilityForm({ facility }: { facility?: Facility }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveFacility(facility?.id);
  const { uploadAttachments, progress } = useAttachmentUpload();
  const form = useSchemaForm(facilitySchema, {
    ...defaults,
    ...facility,
    photos: facility?.photoUrl ? [facility.photoUrl] : [],
  });

  async function saveFacility({ photos, weeklyLimit, ...values }: z.output<typeof facilitySchema>): Promise<void> {
    const [photoUrl] = await uploadAttachments(photos);
    const { id } = await save.mutateAsync({ ...values, photoUrl, weeklyLimit: weeklyLimit ?? undefined });
    if (facility) navigateBack();
    else router.replace(`/facilities/${id}`);
  }

  return (
    <FormScreen
      form={form}
      title={t(facility ? 'facilities.edit' : 'facilities.create')}
      submitLabel={t('common.save')}
      onSubmit={saveFacility}
    >
      <Card>
        <TextField name="name" label={t('facilities.fields.name')} maxLength={40} />
        <TextField name="location" label={t('facilities.fields.location')} maxLength={60} />
        <TextField name="description" label={t('facilities.fields.description')} multiline />
        <AttachmentsField name="photos" label={t('facilities.fields.photo')} maxCount={1} progress={progress} />
      </Card>
      <Card title={t('facilities.rules')}>
        <FieldRow>
          <NumberField
            name="opensDaysBefore"
            label={t('facilities.fields.opensDaysBefore')}
            suffix={t('facilities.fields.daysBefore')}
          />
          <TimeField name="opensAtTime" label={t('facilities.fields.opensAtTime')} />
        </FieldRow>
        <NumberField
          name="weeklyLimit"
          label={t('facilities.fields.weeklyLimit')}
          hint={t('facilities.fields.weeklyLimitHint')}
        />
      </Card>
    </FormScreen>
  );
}
