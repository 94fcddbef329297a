import { z } from 'zod';

import { attachmentsSchema } from '@/components/media/attachments';

import { requireText, timeSchema } from './common';

const capacity = z.number().min(1).max(1000);

export const facilitySchema = z.object({
  name: requireText(40),
  location: z.string().trim().max(60),
  description: z.string().trim().max(2000),
  photos: attachmentsSchema,
  opensDaysBefore: z.number().min(0).max(90),
  opensAtTime: timeSchema,
  weeklyLimit: z.number().min(1).max(50).nullable(),
});

export const sessionSeriesSchema = z.object({
  weekdays: z.array(z.number()).min(1),
  firstDate: z.string(),
  lastDate: z.string(),
  startTime: timeSchema,
  durationMinutes: z.number().min(10).max(720),
  capacity,
});

export const capacitySchema = z.object({ capacity });

export const officeBookingSchema = z.object({ building: requireText(20), number: requireText(20) });
