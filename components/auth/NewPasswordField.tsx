import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form';

export function NewPasswordField({ name, label }: { name: string; label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField name={name} label={label} hint={t('auth.passwordHint')} secureTextEntry autoComplete="new-password" />
  );
}
