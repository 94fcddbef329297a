import { z } from 'zod';

import { i18n } from '@/lib/i18n';

import { requireText } from './common';
import { unitAddressSchema } from './membership';
import { spreadsheetFileSchema } from './spreadsheet';

const MAX_BUILDING_COUNT = 200;

/** Expands "101~103, 가" to its building names. Returns an empty list for a reversed or oversized range. */
function parseBuildingList(text: string): string[] {
  const parts = text
    .normalize('NFKC')
    .replace(/\s*([~-])\s*/g, '$1')
    .split(/[,\s]+/)
    .map((part) => part.replace(/동(?=$|[~-])/g, ''))
    .filter(Boolean);
  const names: string[] = [];
  for (const part of parts) {
    const range = /^(\d+)[~-](\d+)$/.exec(part);
    if (!range) {
      names.push(part);
      continue;
    }
    const first = Number(range[1]);
    const length = Number(range[2]) - first + 1;
    if (length < 1 || length > MAX_BUILDING_COUNT) return [];
    names.push(...Array.from({ length }, (_, index) => String(first + index)));
  }
  return names.length > MAX_BUILDING_COUNT ? [] : [...new Set(names)];
}

const gridSizeSchema = z.number().nullable().pipe(z.number().min(1).max(99));

export const unitGridSchema = z.object({
  buildings: requireText(500)
    .transform(parseBuildingList)
    .refine((names) => names.length > 0, { error: () => i18n.t('units.generate.invalidBuildings') }),
  floorCount: gridSizeSchema,
  lineCount: gridSizeSchema,
});

/** Text that is empty or a number, with a decimal point or comma. */
function parseOptionalNumber(schema: z.ZodNumber): z.ZodType<number | undefined, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? undefined : Number(text.replace(',', '.'))))
    .pipe(schema.optional());
}

export const unitSchema = unitAddressSchema.extend({
  floor: parseOptionalNumber(z.number().int().min(-10).max(200)),
  lineNumber: parseOptionalNumber(z.number().int().min(0).max(99)),
  area: parseOptionalNumber(z.number().min(1).max(2000)),
  active: z.boolean(),
});

export const unitImportSchema = z.object({ file: spreadsheetFileSchema });
