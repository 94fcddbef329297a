import { z } from 'zod';

import { i18n } from '@/lib/i18n';

import { requireText } from './common';
import { spreadsheetFileSchema } from './spreadsheet';

export const FEE_REASON_MAX_LENGTH = 200;

export const feeUploadSchema = z
  .object({ month: requireText(7), dueDate: requireText(10), file: spreadsheetFileSchema })
  .refine(({ month, dueDate }) => dueDate >= month, {
    path: ['dueDate'],
    error: () => i18n.t('feeImports.errors.fee_due_date_before_month'),
  });

export type FeeUpload = z.output<typeof feeUploadSchema>;

export const feeLookupSchema = z.object({ building: requireText(20), number: requireText(20) });
