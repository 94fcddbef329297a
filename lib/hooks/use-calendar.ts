import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getCalendar } from '@/lib/api/generated/home';
import { type CalendarEntry, CalendarEntryKind } from '@/lib/api/generated/madang.schemas';
import { persistedQueryOptions } from '@/lib/api/query-client';

/** The live topics of the server's calendar sources. */
const topics = ['notices', 'bookings', 'slots', 'fees', 'votes', 'fireInspections', 'complaints', 'parking'];

export function useCalendar(month: string): UseQueryResult<CalendarEntry[]> {
  return useQuery({
    queryKey: ['calendar', month],
    queryFn: async () => {
      const { items } = await getCalendar({ month, allKinds: true });
      // A newer server can send kinds that this version cannot draw.
      return items.filter(({ kind }) => kind in CalendarEntryKind);
    },
    ...persistedQueryOptions,
    meta: { persist: true, topics },
  });
}
