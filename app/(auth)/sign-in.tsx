import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField } from '@/components/auth/EmailField';
import { FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Logo } from '@/components/shell/Logo';
import { Button, Card, Text } from '@/components/ui';
import { useSignIn } from '@/lib/hooks/use-auth';
import { signInSchema } from '@/lib/validations/auth';

export default function SignInRoute(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const signIn = useSignIn();
  return (
    <FormScreen
      kind="root"
      form={form}
      submitLabel={t('auth.signIn')}
      onSubmit={signIn.mutateAsync}
      confirmsDiscard={false}
    >
      <View className="items-center gap-1 pb-4 pt-10">
        <Logo />
        <Text role="heading" variant="title" className="mt-2">
          {t('common.appName')}
        </Text>
        <Text variant="secondary" className="text-center">
          {t('auth.welcome')}
        </Text>
      </View>
      <Card>
        <EmailField />
        <TextField name="password" label={t('auth.password')} secureTextEntry autoComplete="current-password" />
      </Card>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <Button variant="link" label={t('auth.forgotPassword')} onPress={() => router.push('/reset-password')} />
        <Button variant="link" label={t('auth.signUp')} onPress={() => router.push('/sign-up')} />
      </View>
    </FormScreen>
  );
}
