import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const MAX_SCHEDULE_MONTHS = 3;

/** Separates the serial number of a normalised plate, as printed: `12가 3456`. */
export function formatPlate(plate: string): string {
  return plate.replace(/(\D)(\d+)$/, '$1 $2');
}

/** The latest visit date when `date` is today, and the latest end of a repetition that starts on `date`. */
export function getScheduleLimit(date: string): string {
  return lightFormat(addMonths(parseISO(date), MAX_SCHEDULE_MONTHS), 'yyyy-MM-dd');
}
