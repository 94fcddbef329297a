import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listChargerDistricts, listChargerStations, replaceChargerDistricts } from '@/lib/api/generated/chargers';
import type { ChargerDistrictList, ChargerStationList } from '@/lib/api/generated/madang.schemas';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

const OUTDATED_AFTER_MS = 15 * 60_000;
const CLOCK_INTERVAL_MS = 10_000;

export function useChargerStations(): UseQueryResult<ChargerStationList> {
  return useQuery({ queryKey: ['chargers', 'stations'], queryFn: () => listChargerStations() });
}

/** Whether `updatedAt` is more than 15 minutes old. It turns true while the screen stays open. */
export function useIsOutdated(updatedAt: string | undefined): boolean {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return updatedAt !== undefined && now - Date.parse(updatedAt) > OUTDATED_AFTER_MS;
}

export function useChargerDistricts(): UseQueryResult<ChargerDistrictList> {
  return useQuery({ queryKey: ['chargers', 'districts'], queryFn: () => listChargerDistricts() });
}

export function useSaveChargerDistricts(): ApiMutation<void, string[]> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (codes: string[]) => replaceChargerDistricts({ codes }),
    invalidates: ['chargers'],
    successMessage: t('common.saved'),
  });
}
