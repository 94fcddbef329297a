import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField } from '@/components/auth/EmailField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Button, Callout, Card } from '@/components/ui';
import { useRequestPasswordReset, useResetPassword } from '@/lib/hooks/use-auth';
import { showBanner } from '@/lib/utils/banner';
import { navigateBack } from '@/lib/utils/navigation';
import { resetRequestSchema, resetSchema } from '@/lib/validations/auth';

function EmailStep({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(resetRequestSchema, { email: '' });
  const requestReset = useRequestPasswordReset();
  return (
    <FormScreen
      form={form}
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      submitLabel={t('auth.reset.sendCode')}
      confirmsDiscard={false}
      onSubmit={(values) => requestReset.mutateAsync(values).then(() => onSent(values.email))}
    >
      <Card>
        <EmailField />
      </Card>
    </FormScreen>
  );
}

function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(resetSchema, { code: '', newPassword: '' });
  const reset = useResetPassword();
  const requestReset = useRequestPasswordReset();
  return (
    <FormScreen
      form={form}
      title={t('auth.reset.title')}
      submitLabel={t('auth.changePassword')}
      onSubmit={(values) => reset.mutateAsync({ ...values, email }).then(navigateBack)}
    >
      <Callout icon="email-outline" message={t('auth.reset.sent', { email })} />
      <Card>
        <TextField
          name="code"
          label={t('auth.reset.code')}
          hint={t('auth.reset.codeHint')}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          maxLength={8}
        />
        <NewPasswordField name="newPassword" label={t('auth.newPassword')} />
      </Card>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <Button
          variant="link"
          label={t('auth.reset.sendAgain')}
          loading={requestReset.isPending}
          onPress={() =>
            requestReset.mutate({ email }, { onSuccess: () => showBanner('success', t('auth.reset.sentAgain')) })
          }
        />
        <Button variant="link" label={t('auth.reset.changeEmail')} onPress={onChangeEmail} />
      </View>
    </FormScreen>
  );
}

export default function ResetPasswordRoute(): ReactElement {
  const [email, setEmail] = useState<string>();
  return email ? <CodeStep email={email} onChangeEmail={() => setEmail(undefined)} /> : <EmailStep onSent={setEmail} />;
}
