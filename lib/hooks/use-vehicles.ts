import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { HouseholdParking, Vehicle, VehicleClaim, VehicleInput } from '@/lib/api/generated/madang.schemas';
import {
  createHouseholdVehicle,
  createVehicle,
  createVehicleClaim,
  decideVehicleClaim,
  deleteVehicle,
  getHouseholdParking,
  getOwnHouseholdParking,
  listVehicleClaims,
} from '@/lib/api/generated/vehicles';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

/** The resident's own household, or for a manager the one with `householdId`. */
export function useHouseholdParking(householdId?: string): UseQueryResult<HouseholdParking> {
  return useQuery({
    queryKey: ['parking', 'household', householdId],
    queryFn: () => (householdId ? getHouseholdParking(householdId) : getOwnHouseholdParking()),
  });
}

export function useAddVehicle(householdId?: string): ApiMutation<Vehicle, VehicleInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: VehicleInput) =>
      householdId ? createHouseholdVehicle(householdId, input) : createVehicle(input),
    invalidates: ['parking'],
    successMessage: t('parking.vehicles.added'),
  });
}

export function useDeleteVehicle(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deleteVehicle, invalidates: ['parking'], successMessage: t('common.deleted') });
}

export function useClaimVehicle(): ApiMutation<void, VehicleInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: createVehicleClaim,
    invalidates: ['parking'],
    successMessage: t('parking.claims.sent'),
  });
}

export function useVehicleClaims(): PagedQuery<VehicleClaim> {
  return usePagedQuery({ queryKey: ['parking', 'claims'], fetchPage: (cursor) => listVehicleClaims({ cursor }) });
}

export function useDecideVehicleClaim(id: string): ApiMutation<void, boolean> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (approved: boolean) => decideVehicleClaim(id, { approved }),
    invalidates: ['parking'],
    successMessage: t('parkingStaff.claims.decided'),
  });
}
