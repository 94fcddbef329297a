import { modelName } from 'expo-device';
import { useTranslation } from 'react-i18next';

import { changePassword, logIn, logOut, requestPasswordReset, resetPassword, signUp } from '@/lib/api/generated/auth';
import type {
  LoginInput,
  PasswordChangeInput,
  PasswordResetInput,
  PasswordResetRequest,
  SignUpInput,
} from '@/lib/api/generated/madang.schemas';
import { clearSession, startSession } from '@/lib/api/session';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

const deviceName = modelName?.slice(0, 100);

export function useSignIn(): ApiMutation<void, LoginInput> {
  return useApiMutation({
    mutationFn: async (input: LoginInput) => startSession(await logIn({ ...input, deviceName })),
  });
}

export function useSignUp(): ApiMutation<void, SignUpInput> {
  return useApiMutation({
    mutationFn: async (input: SignUpInput) => startSession(await signUp({ ...input, deviceName })),
  });
}

/** Signs out on this phone even when the server cannot be reached. */
export function useSignOut(): ApiMutation<void> {
  return useApiMutation({ mutationFn: () => logOut().finally(clearSession), showsOwnError: true });
}

export function useRequestPasswordReset(): ApiMutation<void, PasswordResetRequest> {
  return useApiMutation({ mutationFn: requestPasswordReset });
}

export function useResetPassword(): ApiMutation<void, PasswordResetInput> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: resetPassword, successMessage: t('auth.passwordChanged') });
}

export function useChangePassword(): ApiMutation<void, PasswordChangeInput> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: changePassword, successMessage: t('auth.passwordChanged') });
}
