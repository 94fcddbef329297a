import { z } from 'zod';

import { i18n } from '@/lib/i18n';

// Messages are built when a value is checked, so they follow the current language.
z.config({
  customError: (issue) => {
    if (issue.code === 'too_big') {
      const key = issue.origin === 'string' ? 'tooLong' : 'tooLarge';
      return i18n.t(`common.validation.${key}`, { limit: issue.maximum });
    }
    if (issue.input === undefined || issue.input === null || issue.input === '')
      return i18n.t('common.validation.required');
    if (issue.code === 'too_small') {
      if (issue.origin === 'array') return i18n.t('common.validation.chooseOne');
      const key = issue.origin === 'string' ? 'tooShort' : 'tooSmall';
      return i18n.t(`common.validation.${key}`, { limit: issue.minimum });
    }
    return i18n.t('common.validation.invalid');
  },
});

export function requireText(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

export const phoneSchema = requireText(20).regex(/^\+?[0-9][0-9 -]{6,18}[0-9]$/, {
  error: () => i18n.t('common.validation.phone'),
});

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, {
  error: () => i18n.t('common.validation.time'),
});
