import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/adapters';
import { downloadBytes } from '@/lib/api/download';
import type { HouseholdParkingSummary, ParkingSettings, ParkingTerms } from '@/lib/api/generated/madang.schemas';
import {
  deleteHouseholdParkingTerms,
  exportParkingCharges,
  getParkingCharges,
  getParkingSettings,
  listHouseholdParking,
  setHouseholdParkingTerms,
  updateParkingSettings,
} from '@/lib/api/generated/vehicles';
import { XLSX_MIME_TYPE } from '@/lib/validations/spreadsheet';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useParkingSettings(): UseQueryResult<ParkingSettings> {
  return useQuery({ queryKey: ['parking', 'settings'], queryFn: () => getParkingSettings() });
}

export function useSaveParkingSettings(): ApiMutation<void, ParkingSettings> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: updateParkingSettings,
    invalidates: ['parking'],
    successMessage: t('common.saved'),
  });
}

export function useParkingHouseholds(search: string): PagedQuery<HouseholdParkingSummary> {
  return usePagedQuery({
    queryKey: ['parking', 'households', search],
    fetchPage: (cursor) => listHouseholdParking({ search: search || undefined, cursor }),
  });
}

/** Sets a household's own terms, or with null returns it to the complex's rules. */
export function useSaveParkingTerms(householdId: string): ApiMutation<void, ParkingTerms | null> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (terms: ParkingTerms | null) =>
      terms ? setHouseholdParkingTerms(householdId, terms) : deleteHouseholdParkingTerms(householdId),
    invalidates: ['parking'],
    successMessage: t('common.saved'),
  });
}

export function useParkingCharges(month: string): UseQueryResult<HouseholdParkingSummary[]> {
  return useQuery({
    queryKey: ['parking', 'charges', month],
    queryFn: async () => (await getParkingCharges({ month })).items,
  });
}

export function useExportParkingCharges(): ApiMutation<void, string> {
  const { files } = useAdapters();
  return useApiMutation({
    mutationFn: async (month: string) => {
      const content = await downloadBytes((options) => exportParkingCharges({ month }, options));
      await files.shareFile({ name: `parking-${month}.xlsx`, mimeType: XLSX_MIME_TYPE, content });
    },
  });
}
