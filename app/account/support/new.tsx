import { randomUUID } from 'expo-crypto';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import type { SupportTicketInput } from '@/lib/api/generated/madang.schemas';
import { useCreateSupportTicket } from '@/lib/hooks/use-account';
import { useProfile } from '@/lib/hooks/use-profile';
import { navigateBack } from '@/lib/utils/navigation';
import { supportTicketSchema } from '@/lib/validations/office';

export default function NewSupportTicketRoute(): ReactElement {
  const { t } = useTranslation();
  const { email } = useProfile();
  const lastAttempt = useRef<SupportTicketInput>(undefined);
  const form = useSchemaForm(supportTicketSchema, { text: '' });
  const create = useCreateSupportTicket();

  /** The server ignores a repeated id, so reworded text needs a new one. */
  async function submitTicket({ text }: { text: string }): Promise<void> {
    if (lastAttempt.current?.text !== text) lastAttempt.current = { id: randomUUID(), text };
    await create.mutateAsync(lastAttempt.current).then(navigateBack);
  }

  return (
    <FormScreen
      form={form}
      title={t('my.support.write')}
      summary={t('my.support.replyTo', { email })}
      submitLabel={t('my.support.send')}
      onSubmit={submitTicket}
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
