import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactForm } from '@/components/contacts/ContactForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { ApiError } from '@/lib/api/error';
import { useContactDirectory } from '@/lib/hooks/use-contacts';

export default function EditContactRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useContactDirectory();
  const data = query.data?.items.find((contact) => contact.id === id);
  const error = query.data && !data ? new ApiError('not_found') : query.error;
  return (
    <QueryGate query={{ ...query, data, error }} title={t('contacts.edit')} skeleton={<SkeletonForm />}>
      {(contact) => <ContactForm contact={contact} />}
    </QueryGate>
  );
}
