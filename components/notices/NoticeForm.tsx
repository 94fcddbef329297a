import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, SwitchField, TextField, useSchemaForm } from '@/components/form';
import { Card, RowGroup } from '@/components/ui';
import type { Notice } from '@/lib/api/generated/madang.schemas';
import { useSaveNotice } from '@/lib/hooks/use-notices';
import { navigateBack } from '@/lib/utils/navigation';
import { noticeSchema } from '@/lib/validations/notice';

/** Creates a notice, or edits `notice`. */
export function NoticeForm({ notice }: { notice?: Notice }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveNotice(notice?.id);
  const form = useSchemaForm(noticeSchema, {
    title: '',
    body: '',
    pinned: false,
    public: false,
    eventDate: null,
    ...notice,
  });
  return (
    <FormScreen
      form={form}
      title={t(notice ? 'notices.edit' : 'notices.create')}
      submitLabel={t(notice ? 'common.save' : 'notices.publish')}
      onSubmit={(values) =>
        save.mutateAsync({ ...values, eventDate: values.eventDate ?? undefined }).then(navigateBack)
      }
    >
      <Card>
        <TextField name="title" label={t('notices.fields.title')} maxLength={100} />
        <TextField name="body" label={t('notices.fields.body')} multiline />
        <DateField
          name="eventDate"
          label={t('notices.fields.eventDate')}
          hint={t('notices.fields.eventDateHint')}
          clearable
        />
      </Card>
      <RowGroup>
        <SwitchField name="pinned" label={t('notices.fields.pinned')} hint={t('notices.fields.pinnedHint')} />
        <SwitchField name="public" label={t('notices.fields.public')} hint={t('notices.fields.publicHint')} />
      </RowGroup>
    </FormScreen>
  );
}
