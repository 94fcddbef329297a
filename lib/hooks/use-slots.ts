import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type {
  ListSlotQueueStatus,
  SlotAvailability,
  SlotBooking,
  SlotBookingInput,
  SlotQueueItem,
  SlotSettings,
} from '@/lib/api/generated/madang.schemas';
import {
  approveSlotBooking,
  cancelSlotBooking,
  getSlotAvailability,
  getSlotSettings,
  listSlotBookings,
  listSlotQueue,
  rejectSlotBooking,
  requestSlotBooking,
  updateSlotSettings,
} from '@/lib/api/generated/slots';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const invalidates = ['slots'];

export function useSlotBookings(): PagedQuery<SlotBooking> {
  return usePagedQuery({
    queryKey: ['slots', 'own'],
    fetchPage: (cursor) => listSlotBookings({ cursor }),
    persist: true,
  });
}

/** The previous month's result keeps the calendar on screen while `month` loads. */
export function useSlotAvailability(month: string): UseQueryResult<SlotAvailability> {
  return useQuery({
    queryKey: ['slots', 'availability', month],
    queryFn: () => getSlotAvailability({ month }),
    placeholderData: keepPreviousData,
  });
}

export function useSlotQueue(status: ListSlotQueueStatus): PagedQuery<SlotQueueItem> {
  return usePagedQuery({
    queryKey: ['slots', 'queue', status],
    fetchPage: (cursor) => listSlotQueue({ status, cursor }),
  });
}

/** The form saves the settings whole, so it never starts from a cached copy. */
export function useSlotSettings(): UseQueryResult<SlotSettings> {
  return useQuery({ queryKey: ['slots', 'settings'], queryFn: () => getSlotSettings(), gcTime: 0 });
}

export function useRequestSlot(): ApiMutation<SlotBooking, SlotBookingInput> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: requestSlotBooking, invalidates, successMessage: t('moves.requested') });
}

export function useCancelSlot(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: cancelSlotBooking, invalidates, successMessage: t('moves.cancelled') });
}

export function useApproveSlot(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: approveSlotBooking, invalidates, successMessage: t('moves.approved') });
}

export function useRejectSlot(): ApiMutation<void, { id: string; reason: string }> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: ({ id, reason }: { id: string; reason: string }) => rejectSlotBooking(id, { reason }),
    invalidates,
    successMessage: t('moves.rejected'),
  });
}

export function useSaveSlotSettings(): ApiMutation<void, SlotSettings> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: updateSlotSettings, invalidates, successMessage: t('common.saved') });
}
