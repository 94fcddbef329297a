import { z } from 'zod';

import { HouseholdChoice, MemberRelation } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';

import { phoneSchema, requireText } from './common';

/** How far from today a move-in or move-out date can be. */
export const MAX_SCHEDULE_DAYS = 366;

const contact = { name: requireText(40), phone: phoneSchema };
const relation = z.enum(MemberRelation);
const requireField = (name: string): { path: string[]; error: () => string } => ({
  path: [name],
  error: () => i18n.t('common.validation.required'),
});

export const unitAddressSchema = z.object({ building: requireText(20), number: requireText(20) });

/** The fields of MoveInMonthFields. The output is a `YYYY-MM` month. */
export const moveInMonthSchema = z
  .object({ year: requireText(4), month: requireText(2) })
  .transform(({ year, month }) => ({ month: `${year}-${month}` }));

/** The fields of a clearable MoveInMonthFields: both or neither. */
const optionalMoveInMonthSchema = z
  .object({ year: z.string(), month: z.string() })
  .refine(({ year, month }) => year !== '' || month === '', requireField('year'))
  .refine(({ year, month }) => month !== '' || year === '', requireField('month'))
  .transform(({ year, month }) => ({ moveInMonth: year ? `${year}-${month}` : undefined }));

export const joinSchema = unitAddressSchema.extend({ ...contact, relation }).and(optionalMoveInMonthSchema);

export const invitationSchema = z
  .object({ code: requireText(40), ...contact, relation: relation.optional() })
  .and(optionalMoveInMonthSchema);

export const approvalSchema = z
  .object({ relation, household: z.enum(HouseholdChoice), moveInDate: z.string() })
  .refine(({ household, moveInDate }) => household !== 'new' || moveInDate !== '', requireField('moveInDate'))
  .transform((values) => ({ ...values, moveInDate: values.household === 'new' ? values.moveInDate : undefined }));

export const moveOutSchema = z
  .object({ timing: z.enum(['now', 'date']), date: z.string() })
  .refine(({ timing, date }) => timing === 'now' || date !== '', requireField('date'))
  .transform(({ timing, date }) => ({ date: timing === 'date' ? date : undefined }));

export const moveInDateSchema = z.object({ date: requireText(10) });

export const buildingInvitationSchema = z.object({
  building: requireText(20),
  audience: z.enum(['unregistered', 'all']),
});
