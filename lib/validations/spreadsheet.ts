import { z } from 'zod';

import type { LocalFile } from '@/lib/adapters/types/core';
import { i18n } from '@/lib/i18n';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The value of a SpreadsheetField: null until a file is chosen. */
export const spreadsheetFileSchema = z
  .custom<LocalFile | null>()
  .pipe(z.custom<LocalFile>(Boolean, { error: () => i18n.t('spreadsheet.fileRequired') }))
  .refine((file) => (file?.size ?? 0) <= MAX_FILE_BYTES, { error: () => i18n.t('common.errors.too_large') });
