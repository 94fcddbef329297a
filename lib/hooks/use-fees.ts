import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getFeeHistory,
  getOwnRepairReserveCertificate,
  getRepairReserveCertificate,
  getUnitFees,
} from '@/lib/api/generated/fees';
import type { FeeHistory, RepairReserveCertificate, UnitAddress, UnitFees } from '@/lib/api/generated/madang.schemas';
import { persistedQueryOptions, queryClient } from '@/lib/api/query-client';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useFeeHistory(): UseQueryResult<FeeHistory> {
  return useQuery({ queryKey: ['fees', 'history'], queryFn: () => getFeeHistory(), ...persistedQueryOptions });
}

/** The caller's own certificate, or for a manager that of `householdId`. */
export function useRepairReserveCertificate(householdId?: string): UseQueryResult<RepairReserveCertificate> {
  return useQuery({
    queryKey: ['fees', 'certificate', householdId],
    queryFn: () => (householdId ? getRepairReserveCertificate(householdId) : getOwnRepairReserveCertificate()),
  });
}

export function useUnitFees({ building, number }: UnitAddress): UseQueryResult<UnitFees> {
  return useQuery({ queryKey: ['fees', 'unit', building, number], queryFn: () => getUnitFees({ building, number }) });
}

/** Checks an address from a form, so that an unknown unit appears under its field. */
export function useLookUpUnitFees(): ApiMutation<UnitFees, UnitAddress> {
  return useApiMutation({
    mutationFn: async (address: UnitAddress) => {
      const unitFees = await getUnitFees(address);
      queryClient.setQueryData(['fees', 'unit', unitFees.unit.building, unitFees.unit.number], unitFees);
      return unitFees;
    },
  });
}
