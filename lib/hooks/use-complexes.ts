import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listBuildings, searchComplexes } from '@/lib/api/generated/complexes';
import type { Complex } from '@/lib/api/generated/madang.schemas';

import { useProfile } from './use-profile';

export function useComplexSearch(search: string): UseQueryResult<Complex[]> {
  return useQuery({
    queryKey: ['complexes', search],
    queryFn: async () => (search ? (await searchComplexes({ search })).items : []),
  });
}

/** The buildings of `complexId`, by default of the user's own complex. */
export function useBuildings(complexId?: string): UseQueryResult<string[]> {
  const { membership } = useProfile();
  const id = complexId ?? membership?.complex.id ?? '';
  return useQuery({ queryKey: ['units', 'buildings', id], queryFn: async () => (await listBuildings(id)).items });
}
