import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form';
import { Card } from '@/components/ui';

export function ContactFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('join.contact')}>
      <TextField name="name" label={t('join.name')} autoComplete="name" maxLength={40} />
      <TextField
        name="phone"
        label={t('join.phone')}
        hint={t('join.contactHint')}
        placeholder="010-0000-0000"
        autoComplete="tel"
        keyboardType="phone-pad"
      />
    </Card>
  );
}
