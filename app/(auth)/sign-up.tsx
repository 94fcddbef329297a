import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/EmailField';
import { LegalLinks } from '@/components/auth/LegalLinks';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { CheckboxField, FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import { useSignUp } from '@/lib/hooks/use-auth';
import { signUpSchema } from '@/lib/validations/auth';

export default function SignUpRoute(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(signUpSchema, {
    email: '',
    password: '',
    nickname: '',
    ageConfirmed: false,
    termsAccepted: false,
  });
  const signUp = useSignUp();
  return (
    <FormScreen
      form={form}
      title={t('auth.signUp')}
      subtitle={t('auth.signUpSubtitle')}
      submitLabel={t('auth.createAccount')}
      onSubmit={signUp.mutateAsync}
    >
      <Card>
        <EmailField />
        <NewPasswordField name="password" label={t('auth.password')} />
        <TextField name="nickname" label={t('auth.nickname')} hint={t('auth.nicknameHint')} maxLength={20} />
      </Card>
      <Card flush className="gap-1 px-4 py-2">
        <CheckboxField name="ageConfirmed" label={t('auth.ageConsent')} />
        <CheckboxField name="termsAccepted" label={t('auth.termsConsent')} />
      </Card>
      <LegalLinks />
    </FormScreen>
  );
}
