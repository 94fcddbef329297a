import { z } from 'zod';

import { attachmentsSchema } from '@/components/media/attachments';
import { ComplaintCategory, ListingState, PostTopic } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';

import { requireText } from './common';

export const MAX_REPLY_LENGTH = 1000;

export const postSchema = z.object({
  id: z.string(),
  topic: z.enum(PostTopic),
  text: requireText(5000),
  photos: attachmentsSchema,
});

export const listingSchema = z.object({
  id: z.string(),
  title: requireText(60),
  description: z.string().trim().max(3000),
  price: z.number().nullable().pipe(z.number().max(100_000_000)),
  state: z.enum(ListingState),
  photos: attachmentsSchema,
});

/** A resident files for their `own` household. Staff file for a `unit` or a `plate`. */
const requiredSubjectFields = { own: [], unit: ['building', 'number'], plate: ['plate'] } as const;

export const complaintSchema = z
  .object({
    id: z.string(),
    subject: z.enum(['own', 'unit', 'plate']),
    building: z.string(),
    number: z.string().trim(),
    plate: z.string().trim().max(30),
    category: z.enum(ComplaintCategory),
    location: requireText(100),
    text: requireText(3000),
    photos: attachmentsSchema,
  })
  .superRefine((values, context) => {
    for (const field of requiredSubjectFields[values.subject]) {
      if (values[field] !== '') continue;
      context.addIssue({ code: 'custom', path: [field], message: i18n.t('common.validation.required') });
    }
  });
