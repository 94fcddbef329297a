import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/ui';
import type { FacilityBookingStatus } from '@/lib/api/generated/madang.schemas';
import { useCancelBooking } from '@/lib/hooks/use-bookings';

const keys = {
  waiting: { label: 'facilities.leaveWaitlist', title: 'facilities.leaveTitle', message: 'facilities.leaveMessage' },
  seated: { label: 'facilities.cancelBooking', title: 'facilities.cancelTitle', message: 'facilities.cancelMessage' },
} as const;

type CancellationAction = { label: string; loading: boolean; onPress: () => Promise<void> };

/** The props of a button that cancels a booking or a waiting entry after a confirmation. */
export function useBookingCancellation(booking: { id: string; status: FacilityBookingStatus }): CancellationAction {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const cancellation = useCancelBooking();
  const { label, title, message } = keys[booking.status === 'waiting' ? 'waiting' : 'seated'];

  async function confirmCancellation(): Promise<void> {
    const options = { title: t(title), message: t(message), confirmLabel: t(label), destructive: true };
    if (await confirmAction(options)) cancellation.mutate(booking.id);
  }

  return {
    label: t(label),
    loading: cancellation.isPending && cancellation.variables === booking.id,
    onPress: confirmCancellation,
  };
}
