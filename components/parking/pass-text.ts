import type { VisitorPass } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';
import { listWeekDates } from '@/lib/utils/dates';
import type { Formatter } from '@/lib/utils/format';

/** The short weekday names, from Sunday. */
export function listWeekdayNames(formatter: Formatter): string[] {
  return listWeekDates(formatter.getToday()).map((date) => formatter.formatWeekday(date));
}

/** "2 nights from Jan 10" or "Every Tue, Thu". */
export function describeSchedule({ repeat, nights = 1, visitDate }: VisitorPass, formatter: Formatter): string {
  if (!repeat)
    return i18n.t('parking.visitors.stay', { count: nights, date: formatter.formatDate(visitDate, 'short') });
  const weekdays = listWeekdayNames(formatter).filter((_, weekday) => repeat.weekdays.includes(weekday));
  return i18n.t('parking.visitors.weekly', { weekdays: weekdays.join(', ') });
}
