import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Dates are `YYYY-MM-DD` strings and months are `YYYY-MM` strings, so the phone's time zone cannot shift them.

export function shiftDate(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getMonthOf(date: string): string {
  return date.slice(0, 7);
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return parseISO(date).getDay();
}

/** The seven dates, from Sunday, of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  return Array.from({ length: 7 }, (_, index) => shiftDate(date, index - getWeekday(date)));
}

/** The weeks that overlap `month`. */
export function listMonthWeeks(month: string): string[][] {
  const weeks = Array.from({ length: 6 }, (_, index) => listWeekDates(shiftDate(`${month}-01`, index * 7)));
  return weeks.filter((week) => week.some((date) => getMonthOf(date) === month));
}
