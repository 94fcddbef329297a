import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipsField, FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import { type Contact, ContactCategory } from '@/lib/api/generated/madang.schemas';
import { useDeleteContact, useSaveContact } from '@/lib/hooks/use-contacts';
import { navigateBack } from '@/lib/utils/navigation';
import { contactSchema } from '@/lib/validations/neighbourhood';

/** Creates a contact, or edits `contact`. */
export function ContactForm({ contact }: { contact?: Contact }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveContact(contact?.id);
  const deletion = useDeleteContact();
  const form = useSchemaForm(contactSchema, { category: 'guard', name: '', phone: '', note: '', ...contact });
  const categories = Object.values(ContactCategory).map((value) => ({
    value,
    label: t(`contacts.categories.${value}`),
  }));
  return (
    <FormScreen
      form={form}
      title={t(contact ? 'contacts.edit' : 'contacts.create')}
      actions={
        contact && (
          <RemovalButton
            title={t('contacts.deleteTitle')}
            message={t('contacts.deleteMessage')}
            onConfirm={() => deletion.mutate(contact.id, { onSuccess: navigateBack })}
          />
        )
      }
      confirmsDiscard={deletion.isIdle || deletion.isError}
      submitLabel={t('common.save')}
      onSubmit={(values) => save.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <ChipsField name="category" label={t('contacts.fields.category')} options={categories} />
        <TextField name="name" label={t('contacts.fields.name')} maxLength={40} />
        <TextField name="phone" label={t('contacts.fields.phone')} keyboardType="phone-pad" maxLength={20} />
        <TextField
          name="note"
          label={t('contacts.fields.note')}
          placeholder={t('contacts.fields.notePlaceholder')}
          maxLength={60}
        />
      </Card>
    </FormScreen>
  );
}
