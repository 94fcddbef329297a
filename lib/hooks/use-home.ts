import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getHome } from '@/lib/api/generated/home';
import type { Home } from '@/lib/api/generated/madang.schemas';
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
