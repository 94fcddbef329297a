import { z } from 'zod';

import { i18n } from '@/lib/i18n';

import './common';

export const MAX_BROADCAST_LENGTH = 500;

/** Counts as the server does: code points, after decomposed Hangul has been composed. */
export function countCharacters(text: string): number {
  return [...text.trim().normalize('NFC')].length;
}

export const broadcastTextSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1)
  .refine((text) => countCharacters(text) <= MAX_BROADCAST_LENGTH, {
    error: () => i18n.t('common.validation.tooLong', { limit: MAX_BROADCAST_LENGTH }),
  });

/** The form adds its schedule, which needs the complex's time zone. */
export const broadcastSchema = z.object({ text: broadcastTextSchema, buildings: z.array(z.string()) });
