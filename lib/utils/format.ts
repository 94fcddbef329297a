import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import type { UnitAddress } from '@/lib/api/generated/madang.schemas';
import { i18n, type Language } from '@/lib/i18n';

import { shiftDate } from './dates';

/** A no-break space keeps the month and the day on one line. */
const patterns = {
  ko: {
    date: 'M월\u00a0d일 (EEE)',
    short: 'M월\u00a0d일',
    full: 'yyyy년 M월\u00a0d일',
    month: 'yyyy년 M월',
    monthName: 'M월',
  },
  en: { date: 'EEE, MMM\u00a0d', short: 'MMM\u00a0d', full: 'MMM\u00a0d, yyyy', month: 'MMMM yyyy', monthName: 'MMM' },
};
const numberFormat = new Intl.NumberFormat('en-US');

/** Formats for one language and the complex's time zone. An instant is an ISO timestamp, and a date is `YYYY-MM-DD`. */
export class Formatter {
  constructor(
    readonly language: Language,
    readonly timezone: string,
  ) {}

  getToday(): string {
    return this.getDateOf(new Date());
  }

  getDateOf(instant: string | Date): string {
    return format(toZonedTime(instant, this.timezone), 'yyyy-MM-dd');
  }

  /** The instant of a date and an `HH:mm` time in the complex. */
  toInstant(date: string, time: string): string {
    return fromZonedTime(`${date}T${time}`, this.timezone).toISOString();
  }

  formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  formatAmount(amount: number): string {
    if (this.language === 'ko') return `${this.formatNumber(amount)}원`;
    return `${amount < 0 ? '-' : ''}₩${this.formatNumber(Math.abs(amount))}`;
  }

  formatDate(date: string, style: 'date' | 'short' | 'full' = 'date'): string {
    return this.applyPattern(date, patterns[this.language][style]);
  }

  formatMonth(month: string, style: 'month' | 'monthName' = 'month'): string {
    return this.applyPattern(month, patterns[this.language][style]);
  }

  formatWeekday(date: string): string {
    return this.applyPattern(date, 'EEE');
  }

  formatTime(instant: string): string {
    return format(toZonedTime(instant, this.timezone), 'HH:mm');
  }

  /** "Today 13:05", or the date and time. */
  formatDateTime(instant: string): string {
    return `${this.formatDay(this.getDateOf(instant))} ${this.formatTime(instant)}`;
  }

  /** "Today", "Yesterday", or the date, with the year when it is not the current one. */
  formatDay(date: string): string {
    const today = this.getToday();
    if (date === today) return i18n.t('common.today');
    if (date === shiftDate(today, -1)) return i18n.t('common.yesterday');
    return this.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full');
  }

  /** "12 min ago" within a day, then the day. */
  formatAge(instant: string): string {
    const minuteCount = differenceInMinutes(new Date(), instant);
    if (minuteCount < 1) return i18n.t('common.justNow');
    if (minuteCount < 60) return i18n.t('common.minutesAgo', { count: minuteCount });
    if (minuteCount < 24 * 60) return i18n.t('common.hoursAgo', { count: Math.floor(minuteCount / 60) });
    return this.formatDay(this.getDateOf(instant));
  }

  formatBuilding(building: string): string {
    return i18n.t('common.buildingName', { building });
  }

  formatUnit({ building, number }: UnitAddress): string {
    return i18n.t('common.unitAddress', { building, number });
  }

  private applyPattern(date: string, pattern: string): string {
    return format(parseISO(date), pattern, { locale: this.language === 'ko' ? ko : enUS });
  }
}
