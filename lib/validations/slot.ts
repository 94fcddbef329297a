import { z } from 'zod';

import { SlotBlock, SlotKind } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';

export const slotRequestSchema = z
  .object({
    kind: z.enum(SlotKind),
    date: z.string({ error: () => i18n.t('moves.chooseDate') }),
    block: z.enum(SlotBlock, { error: () => i18n.t('moves.chooseBlock') }),
    ladderTruck: z.boolean(),
    elevator: z.boolean(),
    memo: z.string().trim().max(300),
  })
  .refine(({ kind, ladderTruck, elevator }) => kind !== 'move' || ladderTruck || elevator, {
    path: ['elevator'],
    error: () => i18n.t('moves.errors.slot_equipment_mismatch'),
  });

export const slotSettingsSchema = z.object({
  inspectionsPerBlock: z.number().min(0).max(500),
  blockedDates: z.array(z.string()).max(366),
});
