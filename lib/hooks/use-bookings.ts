import { useTranslation } from 'react-i18next';

import {
  bookSession,
  cancelFacilityBooking,
  joinSessionWaitlist,
  listFacilityBookings,
} from '@/lib/api/generated/facilities';
import type { BookingReceipt, FacilityBooking } from '@/lib/api/generated/madang.schemas';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useBookings(period: 'upcoming' | 'past'): PagedQuery<FacilityBooking> {
  return usePagedQuery({
    queryKey: ['bookings', period],
    fetchPage: (cursor) => listFacilityBookings({ period, cursor }),
    persist: true,
  });
}

/** The caller shows the error, since a full session leads to the waiting list. */
export function useBookSession(): ApiMutation<BookingReceipt, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: bookSession,
    invalidates: ['bookings'],
    successMessage: t('facilities.booked'),
    showsOwnError: true,
  });
}

export function useJoinWaitlist(): ApiMutation<BookingReceipt, string> {
  return useApiMutation({ mutationFn: joinSessionWaitlist, invalidates: ['bookings'] });
}

export function useCancelBooking(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: cancelFacilityBooking,
    invalidates: ['bookings'],
    successMessage: t('facilities.cancelled'),
  });
}
