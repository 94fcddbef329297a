import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getCalendar, getHome } from '@/lib/api/generated/home';
import type { CalendarEntry, Home } from '@/lib/api/generated/madang.schemas';
import { persistedQueryOptions } from '@/lib/api/query-client';

import { useProfile } from './use-profile';

export function useHome(): UseQueryResult<Home> {
  const { access } = useProfile();
  // Any change can alter a work queue of the console.
  const topics = access === 'manager' || access === 'guard' ? 'all' : ['notifications', 'notices', 'fees', 'doors'];
  return useQuery({
    queryKey: ['home'],
    queryFn: () => getHome(),
    ...persistedQueryOptions,
    meta: { persist: true, topics },
  });
}

export function useCalendar(month: string): UseQueryResult<CalendarEntry[]> {
  return useQuery({
    queryKey: ['calendar', month],
    queryFn: async () => (await getCalendar({ month })).items,
    ...persistedQueryOptions,
    meta: { persist: true, topics: ['notices', 'bookings', 'fees'] },
  });
}
