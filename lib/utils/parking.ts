import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { PlateCheck, PlateCheckResult } from '@/lib/api/generated/madang.schemas';

const MAX_SCHEDULE_MONTHS = 3;

/** Separates the serial number of a normalised plate, as printed: `12가 3456`. */
export function formatPlate(plate: string): string {
  return plate.replace(/(\D)(\d+)$/, '$1 $2');
}

/** The digits to search by in a whole or partly read plate: its last three or four in a row. */
export function findSearchDigits(text: string): string | undefined {
  return text
    .match(/\d{3,}/g)
    ?.at(-1)
    ?.slice(-4);
}

/** A result, or for staff the reason why a visitor's car is unknown. */
export type Verdict = PlateCheckResult | 'left' | 'overstay';

export function getVerdict({ result, details }: PlateCheck): Verdict {
  if (result !== 'unknown' || !details?.passes.length) return result;
  return details.passes.every((pass) => pass.overstaySince) ? 'overstay' : 'left';
}

/** The latest visit date when `date` is today, and the latest end of a repetition that starts on `date`. */
export function getScheduleLimit(date: string): string {
  return lightFormat(addMonths(parseISO(date), MAX_SCHEDULE_MONTHS), 'yyyy-MM-dd');
}
