import type { UseQueryResult } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import type { FacilitySession } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { useSessions } from '@/lib/hooks/use-sessions';
import { shiftDate } from '@/lib/utils/dates';

export type Schedule = {
  date: string;
  selectDate: (date: string) => void;
  /** The first of the seven days that `query` covers. */
  firstDate: string;
  query: UseQueryResult<FacilitySession[]>;
};

/** The strip pages in steps of seven days from today. */
function getFirstDateOfPage(date: string, today: string): string {
  return shiftDate(today, 7 * Math.floor(differenceInCalendarDays(parseISO(date), parseISO(today)) / 7));
}

/** A facility's selected date and its week. A resident starts on the date of `nextSessionAt`, unless that cached value has passed. */
export function useSchedule(facilityId: string, nextSessionAt?: string): Schedule {
  const formatter = useFormatter();
  const isManager = useProfile().access === 'manager';
  const [selectedDate, selectDate] = useState<string>();
  const today = formatter.getToday();
  const nextDate = nextSessionAt && !isManager ? formatter.getDateOf(nextSessionAt) : today;
  const date = selectedDate ?? (nextDate > today ? nextDate : today);
  const firstDate = getFirstDateOfPage(date, today);
  return { date, selectDate, firstDate, query: useSessions(facilityId, firstDate) };
}
