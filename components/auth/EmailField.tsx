import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form';

export function EmailField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      autoComplete="email"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
