import { z } from 'zod';

import { i18n } from '@/lib/i18n';

import { requireText } from './common';

const MAX_PASSWORD_BYTES = 72;

const email = requireText(254).regex(/^[^@\s]+@[^@\s]+\.[^@\s]+$/, { error: () => i18n.t('auth.invalidEmail') });
const newPassword = z
  .string()
  .min(8)
  .refine((password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES, {
    error: () => i18n.t('auth.errors.password_too_long'),
  });
const consent = z.boolean().refine(Boolean, { error: () => i18n.t('auth.errors.consent_required') });

export const signInSchema = z.object({ email, password: z.string().min(1) });
export const signUpSchema = z.object({
  email,
  password: newPassword,
  nickname: requireText(20),
  ageConfirmed: consent,
  termsAccepted: consent,
});
export const resetRequestSchema = z.object({ email });
export const resetSchema = z.object({
  code: requireText(8).regex(/^\d{8}$/, { error: () => i18n.t('auth.reset.codeHint') }),
  newPassword,
});
export const passwordChangeSchema = z.object({ currentPassword: z.string().min(1), newPassword });
