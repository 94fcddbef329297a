import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContactForm } from '@/components/contacts/ContactForm';
import { QueryGate } from '@/components/ui';
import { ApiError } from '@/lib/api/error';
import { useContactDirectory } from '@/lib/hooks/use-contacts';

export default function EditContactRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useContactDirectory();
  const data = query.data?.items.find((contact) => contact.id === id);
  const error = query.data && !data ? new ApiError('not_found') : query.error;
  return <QueryGate query={{ ...query, data, error }}>{(contact) => <ContactForm contact={contact} />}</QueryGate>;
}
