import { z } from 'zod';

import { phoneSchema, requireText } from './common';

const contact = { name: requireText(40), phone: phoneSchema };

export const joinSchema = z.object({ building: requireText(20), number: requireText(20), ...contact });
export const invitationSchema = z.object({ code: requireText(40), ...contact });
