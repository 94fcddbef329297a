import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  bookSessionForHousehold,
  cancelFacilitySession,
  createFacilitySessions,
  getSessionRoster,
  listFacilitySessions,
  setBookingAttendance,
  setSessionCapacity,
} from '@/lib/api/generated/facilities';
import type {
  BookingAttendanceInput,
  BookingReceipt,
  FacilitySession,
  OfficeBookingInput,
  SessionCapacityInput,
  SessionRoster,
  SessionSeriesInput,
  SessionSeriesResult,
} from '@/lib/api/generated/madang.schemas';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

/** Remaining seats change by the second, so a screen never opens on a cached count without refetching it. */
const seatQueryOptions = { staleTime: 0, meta: { topics: ['facilities', 'bookings'] } };

/** The sessions of the seven days from `firstDate`. */
export function useSessions(facilityId: string, firstDate: string): UseQueryResult<FacilitySession[]> {
  return useQuery({
    queryKey: ['sessions', facilityId, firstDate],
    queryFn: async () => (await listFacilitySessions(facilityId, { firstDate })).items,
    ...seatQueryOptions,
  });
}

export function useSessionRoster(id: string): UseQueryResult<SessionRoster> {
  return useQuery({ queryKey: ['sessions', 'roster', id], queryFn: () => getSessionRoster(id), ...seatQueryOptions });
}

export function useCreateSessions(facilityId: string): ApiMutation<SessionSeriesResult, SessionSeriesInput> {
  return useApiMutation({
    mutationFn: (input: SessionSeriesInput) => createFacilitySessions(facilityId, input),
    invalidates: ['facilities'],
  });
}

export function useSetCapacity(id: string): ApiMutation<void, SessionCapacityInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: SessionCapacityInput) => setSessionCapacity(id, input),
    invalidates: ['sessions'],
    successMessage: t('common.saved'),
  });
}

export function useCancelSession(id: string): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (reason: string) => cancelFacilitySession(id, { reason }),
    invalidates: ['facilities'],
    successMessage: t('facilities.cancelled'),
  });
}

export function useBookForHousehold(id: string): ApiMutation<BookingReceipt, OfficeBookingInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: OfficeBookingInput) => bookSessionForHousehold(id, input),
    invalidates: ['sessions'],
    successMessage: t('common.saved'),
  });
}

export function useSetAttendance(): ApiMutation<void, BookingAttendanceInput & { bookingId: string }> {
  return useApiMutation({
    mutationFn: ({ bookingId, status }) => setBookingAttendance(bookingId, { status }),
    invalidates: ['sessions'],
  });
}
