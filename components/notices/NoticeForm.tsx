import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BuildingsField, DateField, FormScreen, SwitchField, TextField, useSchemaForm } from '@/components/form';
import { ScheduleField } from '@/components/form/ScheduleField';
import { AttachmentsField, useAttachmentUpload } from '@/components/media';
import { Card, RowGroup } from '@/components/ui';
import type { Notice } from '@/lib/api/generated/madang.schemas';
import { useAudienceLabel } from '@/lib/hooks/use-audience-label';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSaveNotice } from '@/lib/hooks/use-notices';
import { navigateBack } from '@/lib/utils/navigation';
import { noticeSchema } from '@/lib/validations/notice';
import { buildSchedule, createScheduleSchema } from '@/lib/validations/schedule';

const newNotice = { title: '', body: '', buildings: [], pinned: false, public: false, notify: true, eventDate: null };

/** Creates a notice, or edits `notice`. */
export function NoticeForm({ notice }: { notice?: Notice }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getAudienceLabel = useAudienceLabel();
  const [id] = useState(randomUUID);
  const save = useSaveNotice(notice?.id);
  const { uploadAttachments, progress } = useAttachmentUpload();
  const form = useSchemaForm(noticeSchema.extend({ schedule: createScheduleSchema(formatter) }), {
    ...newNotice,
    ...notice,
    attachments: notice?.attachmentUrls ?? [],
    schedule: buildSchedule(formatter, notice?.scheduled ? notice.publishedAt : undefined),
  });
  const [buildings, notify, isScheduled] = useWatch({
    control: form.control,
    name: ['buildings', 'notify', 'schedule.enabled'],
  });
  const isPublished = notice !== undefined && !notice.scheduled;
  const publishLabel = t(isScheduled ? 'notices.schedule' : 'notices.publish');
  return (
    <FormScreen
      form={form}
      title={t(notice ? 'notices.edit' : 'notices.create')}
      submitLabel={isPublished ? t('common.save') : publishLabel}
      summary={
        notify && !isPublished ? t('notices.notifySummary', { audience: getAudienceLabel(buildings) }) : undefined
      }
      onSubmit={async ({ attachments, schedule, eventDate, ...values }) => {
        const attachmentUrls = await uploadAttachments(attachments);
        const publishAt = isPublished ? undefined : schedule;
        await save.mutateAsync({ ...values, id, attachmentUrls, publishAt, eventDate: eventDate ?? undefined });
        navigateBack();
      }}
    >
      <Card>
        <TextField name="title" label={t('notices.fields.title')} maxLength={100} />
        <TextField name="body" label={t('notices.fields.body')} multiline />
        <AttachmentsField allowsPdf name="attachments" label={t('notices.fields.attachments')} progress={progress} />
        <DateField
          name="eventDate"
          label={t('notices.fields.eventDate')}
          hint={t('notices.fields.eventDateHint')}
          clearable
        />
      </Card>
      <Card>
        <BuildingsField name="buildings" label={t('notices.fields.buildings')} />
      </Card>
      <RowGroup>
        {!isPublished && (
          <SwitchField name="notify" label={t('notices.fields.notify')} hint={t('notices.fields.notifyHint')} />
        )}
        <SwitchField name="pinned" label={t('notices.fields.pinned')} hint={t('notices.fields.pinnedHint')} />
        {buildings.length === 0 && (
          <SwitchField name="public" label={t('notices.fields.public')} hint={t('notices.fields.publicHint')} />
        )}
        {!isPublished && (
          <ScheduleField name="schedule" label={t('notices.fields.schedule')} hint={t('notices.fields.scheduleHint')} />
        )}
      </RowGroup>
    </FormScreen>
  );
}
