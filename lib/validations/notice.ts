import { z } from 'zod';

import { requireText } from './common';

export const noticeSchema = z.object({
  title: requireText(100),
  body: requireText(10_000),
  pinned: z.boolean(),
  public: z.boolean(),
  eventDate: z.string().nullable(),
});
