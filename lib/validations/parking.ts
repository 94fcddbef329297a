import { z } from 'zod';

import { i18n } from '@/lib/i18n';

import { requireText } from './common';

export const MAX_FEE_TIER_COUNT = 10;

// The server normalises a plate and names the reason for a refusal.
const plate = requireText(60);
const memo = z.string().trim().max(60);
const nights = z.number().min(1).max(3);
const allowance = z.number().min(0).max(5);
const amount = z.number().max(10_000_000);

export const plateSchema = z.object({ plate });

export const vehicleSchema = z.object({ plate, model: z.string().trim().max(40) });

export const visitorPassSchema = z
  .object({
    plate,
    memo,
    visitDate: z.string(),
    nights,
    repeats: z.boolean(),
    repeat: z.object({ weekdays: z.array(z.number()), until: z.string() }),
  })
  .refine((values) => !values.repeats || values.repeat.weekdays.length > 0, {
    path: ['repeat', 'weekdays'],
    error: () => i18n.t('common.validation.chooseOne'),
  })
  .transform(({ repeats, repeat, nights: nightCount, ...values }) =>
    repeats ? { ...values, repeat } : { ...values, nights: nightCount },
  );

export const unannouncedVisitorSchema = z.object({
  plate,
  building: requireText(30),
  number: requireText(30),
  nights,
  memo,
});

export const parkingTermsSchema = z.object({ allowance, extraVehicleFee: amount });

export const parkingSettingsSchema = z
  .object({
    mode: z.enum(['formula', 'tiers']),
    allowance,
    extraVehicleFee: amount.nullable(),
    feeTiers: z.array(amount.nullable()),
    maxVehicleCount: z.number().min(1).max(20).nullable(),
    monthlyPassLimit: z.number().min(1).max(300).nullable(),
  })
  .superRefine(({ mode, extraVehicleFee, feeTiers }, context) => {
    const required = i18n.t('common.validation.required');
    if (mode === 'formula') {
      if (extraVehicleFee === null) context.addIssue({ code: 'custom', path: ['extraVehicleFee'], message: required });
      return;
    }
    feeTiers.forEach((fee, index) => {
      if (fee !== null && fee >= (feeTiers[index - 1] ?? 0)) return;
      const message = fee === null ? required : i18n.t('parking.errors.fee_tiers_decrease');
      context.addIssue({ code: 'custom', path: ['feeTiers', index], message });
    });
  })
  .transform((values) => ({
    allowance: values.allowance,
    extraVehicleFee: values.extraVehicleFee ?? 0,
    feeTiers: values.mode === 'tiers' ? values.feeTiers.filter((fee) => fee !== null) : [],
    maxVehicleCount: values.maxVehicleCount ?? undefined,
    monthlyPassLimit: values.monthlyPassLimit ?? undefined,
  }));

export const gateCameraSchema = z.object({ name: requireText(40), direction: z.enum(['entry', 'exit']) });
