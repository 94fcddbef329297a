import { z } from 'zod';

import { attachmentsSchema } from '@/components/media';
import { FireChecklistItem, FireCheckResult } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';

import { requireText } from './common';

export const fireInspectionSchema = z.object({ title: requireText(60), dueDate: requireText(10) });

const answerSchema = z
  .object({ result: z.enum(FireCheckResult), note: z.string().trim().max(500), photos: attachmentsSchema })
  .refine(({ result, note }) => result !== 'defect' || note !== '', {
    path: ['note'],
    error: () => i18n.t('fireInspection.errors.defect_note_required'),
  });

/** One field per checklist item, so that the form counts each unanswered item. */
export const fireReportSchema = z.record(z.enum(FireChecklistItem), answerSchema);

export type FireReportValues = z.output<typeof fireReportSchema>;
