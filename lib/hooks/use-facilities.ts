import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createFacility,
  deleteFacility,
  getFacility,
  listFacilities,
  updateFacility,
} from '@/lib/api/generated/facilities';
import type { Facility, FacilityInput } from '@/lib/api/generated/madang.schemas';
import { persistedQueryOptions } from '@/lib/api/query-client';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useFacilities(): UseQueryResult<Facility[]> {
  return useQuery({
    queryKey: ['facilities'],
    queryFn: async () => (await listFacilities()).items,
    ...persistedQueryOptions,
  });
}

export function useFacility(id: string): UseQueryResult<Facility> {
  return useQuery({ queryKey: ['facilities', id], queryFn: () => getFacility(id), ...persistedQueryOptions });
}

/** Creates a facility, or updates the one with `id`. */
export function useSaveFacility(id?: string): ApiMutation<Facility, FacilityInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: FacilityInput) => (id ? updateFacility(id, input) : createFacility(input)),
    invalidates: ['facilities'],
    successMessage: t('common.saved'),
  });
}

export function useDeleteFacility(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: deleteFacility,
    invalidates: ['facilities'],
    successMessage: t('common.deleted'),
  });
}
