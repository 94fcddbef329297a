import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getFeeHistory,
  getOwnRepairReserveCertificate,
  getRepairReserveCertificate,
  getUnitFees,
} from '@/lib/api/generated/fees';
import type {
  FeeHistory,
  FeeSummary,
  RepairReserveCertificate,
  UnitAddress,
  UnitFees,
} from '@/lib/api/generated/madang.schemas';
import { persistedQueryOptions, queryClient } from '@/lib/api/query-client';
import { FEE_PAGE_SIZE } from '@/lib/utils/fees';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

const pageOptions = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

const historyOptions = infiniteQueryOptions({
  queryKey: ['fees', 'statements'],
  queryFn: ({ pageParam }) => getFeeHistory({ limit: FEE_PAGE_SIZE, cursor: pageParam ?? undefined }),
  ...pageOptions,
  ...persistedQueryOptions,
});

/** The last page, with the statements of all pages. */
function mergePages<Page extends FeeHistory>({ pages }: InfiniteData<Page, unknown>): Page {
  return pages.reduce((merged, page) => ({ ...page, statements: [...merged.statements, ...page.statements] }));
}

function getUnitKey({ building, number }: UnitAddress): string[] {
  return ['fees', 'unit', building, number];
}

export function useFeeHistory(): UseInfiniteQueryResult<FeeHistory> {
  return useInfiniteQuery({ ...historyOptions, select: mergePages });
}

/** Stores the statements for offline reading, unless the stored ones already begin with the given summary. */
export function usePrefetchFeeHistory({ month, total, dueDate }: FeeSummary): void {
  useEffect(() => {
    const stored = queryClient.getQueryData(historyOptions.queryKey)?.pages[0]?.statements[0]?.summary;
    if (stored?.month === month && stored.total === total && stored.dueDate === dueDate) return;
    void queryClient.prefetchInfiniteQuery({ ...historyOptions, staleTime: 0 });
  }, [month, total, dueDate]);
}

/** The caller's own certificate, or for a manager that of `householdId`. */
export function useRepairReserveCertificate(householdId?: string): UseQueryResult<RepairReserveCertificate> {
  return useQuery({
    queryKey: ['fees', 'certificate', householdId],
    queryFn: () => (householdId ? getRepairReserveCertificate(householdId) : getOwnRepairReserveCertificate()),
  });
}

export function useUnitFees(address: UnitAddress): UseInfiniteQueryResult<UnitFees> {
  return useInfiniteQuery({
    queryKey: getUnitKey(address),
    queryFn: ({ pageParam }) => getUnitFees({ ...address, limit: FEE_PAGE_SIZE, cursor: pageParam ?? undefined }),
    ...pageOptions,
    select: mergePages<UnitFees>,
  });
}

/** Checks an address from a form, so that an unknown unit appears under its field. */
export function useLookUpUnitFees(): ApiMutation<UnitFees, UnitAddress> {
  return useApiMutation({
    mutationFn: async (address: UnitAddress) => {
      const page = await getUnitFees({ ...address, limit: FEE_PAGE_SIZE });
      queryClient.setQueryData(getUnitKey(page.unit), { pages: [page], pageParams: [null] });
      return page;
    },
  });
}
