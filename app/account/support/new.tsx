import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import { useCreateSupportTicket } from '@/lib/hooks/use-account';
import { useProfile } from '@/lib/hooks/use-profile';
import { navigateBack } from '@/lib/utils/navigation';
import { supportTicketSchema } from '@/lib/validations/office';

export default function NewSupportTicketRoute(): ReactElement {
  const { t } = useTranslation();
  const { email } = useProfile();
  const [id] = useState(randomUUID);
  const form = useSchemaForm(supportTicketSchema, { text: '' });
  const create = useCreateSupportTicket();
  return (
    <FormScreen
      form={form}
      title={t('my.support.write')}
      summary={t('my.support.replyTo', { email })}
      submitLabel={t('my.support.send')}
      onSubmit={({ text }) => create.mutateAsync({ id, text }).then(navigateBack)}
    >
      <Card>
        <TextField
          multiline
          name="text"
          label={t('my.support.text')}
          hint={t('my.support.textHint')}
          maxLength={2000}
        />
      </Card>
    </FormScreen>
  );
}
