import type { ReactElement } from 'react';

import { ContactForm } from '@/components/contacts/ContactForm';

export default function NewContactRoute(): ReactElement {
  return <ContactForm />;
}
