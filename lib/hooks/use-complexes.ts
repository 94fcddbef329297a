import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  getComplexSettings,
  listBuildings,
  searchComplexes,
  updateComplexSettings,
} from '@/lib/api/generated/complexes';
import type { Complex, ComplexSettings } from '@/lib/api/generated/madang.schemas';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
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

/** Loads the building options of a form in parallel with the record that the form waits for. */
export function usePrefetchBuildings(): void {
  useBuildings();
}

export function useComplexSettings(): UseQueryResult<ComplexSettings> {
  return useQuery({ queryKey: ['complexSettings'], queryFn: () => getComplexSettings() });
}

export function useUpdateComplexSettings(): ApiMutation<void, ComplexSettings> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: ComplexSettings) => updateComplexSettings(input),
    invalidates: ['complexSettings'],
    successMessage: t('common.saved'),
  });
}
