import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createDeal, deleteDeal, getDeal, listDeals, updateDeal } from '@/lib/api/generated/deals';
import type { Deal, DealInput, DealKind } from '@/lib/api/generated/madang.schemas';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type DealFilter = DealKind | 'all' | 'ended';

export function useDeals(filter: DealFilter): PagedQuery<Deal> {
  const kind = filter === 'all' || filter === 'ended' ? undefined : filter;
  return usePagedQuery({
    queryKey: ['deals', 'list', filter],
    fetchPage: (cursor) => listDeals({ kind, ended: filter === 'ended', cursor }),
  });
}

export function useDeal(id: string): UseQueryResult<Deal> {
  return useQuery({ queryKey: ['deals', id], queryFn: () => getDeal(id) });
}

/** Creates a deal, or updates the one with `id`. */
export function useSaveDeal(id?: string): ApiMutation<Deal, DealInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: DealInput) => (id ? updateDeal(id, input) : createDeal(input)),
    invalidates: ['deals'],
    successMessage: t('common.saved'),
  });
}

export function useDeleteDeal(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deleteDeal, invalidates: ['deals'], successMessage: t('common.deleted') });
}
