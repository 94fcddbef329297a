import { z } from 'zod';

import { i18n } from '@/lib/i18n';
import type { Formatter } from '@/lib/utils/format';

import { timeSchema } from './common';

/** The value of ScheduleField. The date and time count only while `enabled` is true. */
export type Schedule = { enabled: boolean; date: string; time: string };

const HOUR_MS = 60 * 60 * 1000;

/** Parses a schedule to its instant, or to undefined for "now". */
export function createScheduleSchema(formatter: Formatter): z.ZodType<string | undefined, Schedule> {
  return z.object({ enabled: z.boolean(), date: z.string(), time: z.string() }).transform((schedule, context) => {
    if (!schedule.enabled) return undefined;
    const instant = timeSchema.safeParse(schedule.time).success && formatter.toInstant(schedule.date, schedule.time);
    if (instant && Date.parse(instant) > Date.now()) return instant;
    const message = i18n.t(instant ? 'notices.errors.invalid_schedule_time' : 'common.validation.time');
    context.addIssue({ code: 'custom', path: ['time'], message });
    return z.NEVER;
  });
}

/** The schedule of `instant`. Without one, it is off and suggests the next full hour. */
export function buildSchedule(formatter: Formatter, instant?: string): Schedule {
  const shown = instant ?? new Date((Math.floor(Date.now() / HOUR_MS) + 1) * HOUR_MS).toISOString();
  return { enabled: instant !== undefined, date: formatter.getDateOf(shown), time: formatter.formatTime(shown) };
}
