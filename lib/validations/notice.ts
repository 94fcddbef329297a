import { z } from 'zod';

import { attachmentsSchema } from '@/components/media/attachments';

import { requireText } from './common';

/** The form adds its schedule, which needs the complex's time zone. */
export const noticeSchema = z.object({
  title: requireText(100),
  body: requireText(10_000),
  attachments: attachmentsSchema,
  buildings: z.array(z.string()),
  pinned: z.boolean(),
  public: z.boolean(),
  notify: z.boolean(),
  eventDate: z.string().nullable(),
});
