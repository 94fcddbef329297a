import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { DraftFormScreen } from '@/components/community/DraftFormScreen';
import { ChipsField, OptionField, TextField, UnitFields } from '@/components/form';
import { AttachmentsField, useAttachmentUpload } from '@/components/media';
import { Card } from '@/components/ui';
import { ComplaintCategory } from '@/lib/api/generated/madang.schemas';
import { useCreateComplaint } from '@/lib/hooks/use-complaints';
import { useProfile } from '@/lib/hooks/use-profile';
import { navigateBack } from '@/lib/utils/navigation';
import { formatPlate } from '@/lib/utils/parking';
import { complaintSchema } from '@/lib/validations/community';

import { categoryAppearances } from './appearances';

function SubjectFields(): ReactElement {
  const { t } = useTranslation();
  const subject = useWatch({ name: 'subject' });
  const options = (['unit', 'plate'] as const).map((value) => ({ value, label: t(`complaints.subjects.${value}`) }));
  return (
    <Card>
      <ChipsField name="subject" label={t('complaints.fields.subject')} options={options} />
      {subject === 'unit' ? (
        <UnitFields />
      ) : (
        <TextField
          name="plate"
          label={t('complaints.fields.plate')}
          placeholder="12가 3456"
          autoCorrect={false}
          maxLength={30}
        />
      )}
    </Card>
  );
}

/** Files a complaint. `unknownPlate` starts a draft about that vehicle. */
export function ComplaintForm({ unknownPlate = '' }: { unknownPlate?: string }): ReactElement {
  const { t } = useTranslation();
  const { access } = useProfile();
  const creation = useCreateComplaint();
  const { uploadAttachments, progress } = useAttachmentUpload();
  const isStaff = access !== 'resident';
  const staffSubject = unknownPlate ? 'plate' : 'unit';
  const categories = Object.values(ComplaintCategory).map((value) => ({
    value,
    label: t(`complaints.categories.${value}`),
    description: t(`complaints.categoryHints.${value}`),
    icon: categoryAppearances[value].icon,
  }));

  async function fileComplaint({
    subject,
    building,
    number,
    plate,
    photos,
    ...content
  }: z.output<typeof complaintSchema>): Promise<void> {
    await creation.mutateAsync({
      ...content,
      photoUrls: await uploadAttachments(photos, content.id),
      unit: subject === 'unit' ? { building, number } : undefined,
      plate: subject === 'plate' ? plate : undefined,
    });
    // A guard cannot read a household's complaint.
    if (access === 'guard' && subject === 'unit') navigateBack();
    else router.replace(`/complaints/${content.id}`);
  }

  return (
    <DraftFormScreen
      draftKey={`complaint:${unknownPlate || 'new'}`}
      schema={complaintSchema}
      initialValues={{
        subject: isStaff ? staffSubject : 'own',
        building: '',
        number: '',
        plate: unknownPlate,
        category: 'complaint',
        location: '',
        text: unknownPlate && t('complaints.unknownPlateText', { plate: formatPlate(unknownPlate) }),
        photos: [],
      }}
      title={t('complaints.create')}
      subtitle={isStaff ? undefined : t('complaints.subtitle')}
      submitLabel={t('complaints.submit')}
      onSubmit={fileComplaint}
    >
      {isStaff && <SubjectFields />}
      <OptionField name="category" label={t('complaints.fields.category')} options={categories} />
      <Card>
        <TextField
          name="location"
          label={t('complaints.fields.location')}
          placeholder={t('complaints.fields.locationPlaceholder')}
          maxLength={100}
        />
        <TextField
          name="text"
          label={t('complaints.fields.text')}
          placeholder={t('complaints.fields.textPlaceholder')}
          multiline
        />
        <AttachmentsField name="photos" label={t('community.photos')} progress={progress} />
      </Card>
    </DraftFormScreen>
  );
}
