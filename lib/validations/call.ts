import { z } from 'zod';

import { requireText } from './common';

export const householdCallSchema = z.object({
  building: requireText(20),
  number: requireText(20),
  medium: z.enum(['voice', 'video']),
});
