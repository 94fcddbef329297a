import { z } from 'zod';

import { attachmentsSchema } from '@/components/media/attachments';
import { VoteScope, VoteThreshold } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';

import { requireText, timeSchema } from './common';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 20;

const optionsSchema = z.array(z.object({ text: requireText(100) })).superRefine((options, context) => {
  for (const [index, { text }] of options.entries()) {
    if (text !== '' && options.findIndex((other) => other.text === text) < index) {
      context.addIssue({ code: 'custom', path: [index, 'text'], message: i18n.t('votes.errors.vote_options_repeat') });
    }
  }
});

export const voteSchema = z
  .object({
    title: requireText(100),
    description: z.string().trim().max(10_000),
    attachments: attachmentsSchema,
    options: optionsSchema,
    scope: z.enum(VoteScope),
    buildings: z.array(z.string()),
    threshold: z.enum(VoteThreshold).or(z.literal('none')),
    // These two hold dates, under the API's field names so that the server's errors appear beside them.
    opensAt: z.string(),
    closesAt: z.string(),
    opensTime: timeSchema,
    closesTime: timeSchema,
  })
  .refine((vote) => vote.closesAt + vote.closesTime > vote.opensAt + vote.opensTime, {
    path: ['closesAt'],
    error: () => i18n.t('votes.errors.vote_closes_too_early'),
  });

const countSchema = z.number().min(0).max(100_000);

export const paperCountSchema = z.object({ counts: z.array(countSchema), invalidCount: countSchema });
