import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type {
  UnannouncedVisitorInput,
  VisitorFilter,
  VisitorPass,
  VisitorPassInput,
  VisitorSummary,
} from '@/lib/api/generated/madang.schemas';
import {
  cancelVisitorPass,
  createUnannouncedVisitor,
  createVisitorPass,
  getVisitorPass,
  getVisitorSummary,
  listVisitorPasses,
  updateVisitorPass,
} from '@/lib/api/generated/visitors';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useVisitorPasses(filter: VisitorFilter): PagedQuery<VisitorPass> {
  return usePagedQuery({
    queryKey: ['parking', 'passes', filter],
    fetchPage: (cursor) => listVisitorPasses({ filter, cursor }),
  });
}

export function useVisitorPass(id: string): UseQueryResult<VisitorPass> {
  return useQuery({ queryKey: ['parking', 'pass', id], queryFn: () => getVisitorPass(id) });
}

export function useVisitorSummary(): UseQueryResult<VisitorSummary> {
  return useQuery({ queryKey: ['parking', 'summary'], queryFn: () => getVisitorSummary() });
}

/** Creates a pass, or updates the one with `id`. */
export function useSaveVisitorPass(id?: string): ApiMutation<VisitorPass, VisitorPassInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: VisitorPassInput) => (id ? updateVisitorPass(id, input) : createVisitorPass(input)),
    invalidates: ['parking'],
    successMessage: t(id ? 'common.saved' : 'parking.visitors.created'),
  });
}

export function useCancelVisitorPass(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: cancelVisitorPass,
    invalidates: ['parking'],
    successMessage: t('parking.visitors.cancelled'),
  });
}

export function useAdmitUnannouncedVisitor(): ApiMutation<VisitorPass, UnannouncedVisitorInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: createUnannouncedVisitor,
    invalidates: ['parking', 'gate-events'],
    successMessage: t('parkingStaff.unannounced.created'),
  });
}
