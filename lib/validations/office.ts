import { z } from 'zod';

import { i18n } from '@/lib/i18n';

import { phoneSchema, requireText, timeSchema } from './common';

export const complexSettingsSchema = z.object({
  officePhone: phoneSchema,
  officeOpensAt: timeSchema,
  officeClosesAt: timeSchema,
  officeWeekdays: z.array(z.number()).min(1),
  bankName: z.string().trim().max(40),
  bankAccountNumber: z
    .string()
    .trim()
    .regex(/^([0-9][0-9 -]{5,28}[0-9])?$/, { error: () => i18n.t('office.settings.invalidAccountNumber') }),
  bankAccountHolder: z.string().trim().max(60),
});

export const nicknameSchema = z.object({ nickname: requireText(20) });

export const supportTicketSchema = z.object({ text: requireText(2000) });

export const accountDeletionSchema = z.object({ password: z.string().min(1).max(200), deleteContent: z.boolean() });
