import { z } from 'zod';

import type { DeviceProvisionInput } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';

import { requireText } from './common';

export const MAX_PROVISION_COUNT = 20;

const deviceSchema = z.object({
  room: requireText(20),
  name: requireText(30),
  type: z.enum(['light', 'aircon', 'heating', 'plug']),
});

const getRequiredMessage = (): string => i18n.t('common.validation.required');

export const deviceProvisionSchema = z
  .object({
    scope: z.enum(['unit', 'buildings']),
    building: z.string(),
    number: z.string().trim(),
    buildings: z.array(z.string()),
    devices: z.array(deviceSchema).min(1).max(MAX_PROVISION_COUNT),
  })
  .refine(({ scope, building }) => scope !== 'unit' || building !== '', {
    path: ['building'],
    error: getRequiredMessage,
  })
  .refine(({ scope, number }) => scope !== 'unit' || number !== '', { path: ['number'], error: getRequiredMessage })
  .transform(({ scope, building, number, buildings, devices }): DeviceProvisionInput =>
    scope === 'unit' ? { buildings: [building], number, devices } : { buildings, devices },
  );
