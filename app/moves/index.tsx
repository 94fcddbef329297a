import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SlotCard } from '@/components/moves/SlotCard';
import { Button, ListScreen, useDialogs, SkeletonCards } from '@/components/ui';
import type { SlotBooking } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useCancelSlot, useSlotBookings } from '@/lib/hooks/use-slots';

function OwnSlotCard({ booking }: { booking: SlotBooking }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const cancellation = useCancelSlot();
  const today = useFormatter().getToday();
  const isCancellable = (booking.status === 'pending' || booking.status === 'approved') && booking.date >= today;

  async function confirmCancellation(): Promise<void> {
    const options = {
      title: t('moves.cancelTitle'),
      message: t('moves.cancelMessage'),
      confirmLabel: t('moves.cancel'),
      destructive: true,
    };
    if (await confirmAction(options)) cancellation.mutate(booking.id);
  }

  return (
    <SlotCard booking={booking}>
      {isCancellable && (
        <Button
          variant="neutral"
          label={t('moves.cancel')}
          loading={cancellation.isPending && cancellation.variables === booking.id}
          onPress={confirmCancellation}
        />
      )}
    </SlotCard>
  );
}

export default function MovesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      layout="cards"
      title={t('moves.title')}
      subtitle={t('moves.subtitle')}
      footer={<Button icon="plus" label={t('moves.create')} onPress={() => router.push('/moves/new')} />}
      query={useSlotBookings()}
      renderItem={(booking) => <OwnSlotCard booking={booking} />}
      skeleton={<SkeletonCards />}
      empty={{ icon: 'truck-outline', title: t('moves.emptyTitle'), message: t('moves.emptyMessage') }}
    />
  );
}
