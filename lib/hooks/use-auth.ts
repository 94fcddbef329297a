import { focusManager } from '@tanstack/react-query';
import { modelName } from 'expo-device';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { changePassword, logIn, requestPasswordReset, resetPassword, signUp } from '@/lib/api/generated/auth';
import type {
  LoginInput,
  PasswordChangeInput,
  PasswordResetInput,
  PasswordResetRequest,
  SignUpInput,
  Tokens,
} from '@/lib/api/generated/madang.schemas';
import { revokeSignedOutSession } from '@/lib/api/revocation';
import { endSession, startSession, useSession } from '@/lib/api/session';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { useOnline } from './use-online';

const deviceName = modelName?.slice(0, 100);

/** The new tokens overwrite the stored ones, so the previous login session is revoked first. */
async function replaceSession(requestTokens: () => Promise<Tokens>): Promise<void> {
  await revokeSignedOutSession();
  await startSession(await requestTokens());
}

export function useSignIn(): ApiMutation<void, LoginInput> {
  return useApiMutation({
    mutationFn: (input: LoginInput) => replaceSession(() => logIn({ ...input, deviceName })),
  });
}

export function useSignUp(): ApiMutation<void, SignUpInput> {
  return useApiMutation({
    mutationFn: (input: SignUpInput) => replaceSession(() => signUp({ ...input, deviceName })),
  });
}

/** Signs out on this phone at once, also offline. `useSessionRevocation` then tells the server. */
export function useSignOut(): ApiMutation<void> {
  return useApiMutation({ mutationFn: endSession });
}

/** Revokes a signed-out login session. A failed attempt is repeated on reconnection and on return to the foreground. */
export function useSessionRevocation(): void {
  const isOnline = useOnline();
  const isUnrevoked = useSession((session) => session.unrevokedTokens !== undefined);
  useEffect(() => {
    if (!isOnline || !isUnrevoked) return;
    const attemptRevocation = (): void => void revokeSignedOutSession().catch(() => undefined);
    attemptRevocation();
    return focusManager.subscribe(attemptRevocation);
  }, [isOnline, isUnrevoked]);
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
