import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import { useChangePassword } from '@/lib/hooks/use-auth';
import { navigateBack } from '@/lib/utils/navigation';
import { passwordChangeSchema } from '@/lib/validations/auth';

export default function PasswordRoute(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const changePassword = useChangePassword();
  return (
    <FormScreen
      form={form}
      title={t('auth.changePassword')}
      summary={t('auth.changePasswordSummary')}
      submitLabel={t('common.save')}
      onSubmit={(values) => changePassword.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <TextField
          name="currentPassword"
          label={t('auth.currentPassword')}
          secureTextEntry
          autoComplete="current-password"
        />
        <NewPasswordField name="newPassword" label={t('auth.newPassword')} />
      </Card>
    </FormScreen>
  );
}
