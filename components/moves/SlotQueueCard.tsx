import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Callout, useDialogs } from '@/components/ui';
import type { SlotQueueItem } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useApproveSlot, useRejectSlot } from '@/lib/hooks/use-slots';

import { SlotCard } from './SlotCard';

export function SlotQueueCard({ item }: { item: SlotQueueItem }): ReactElement {
  const { t } = useTranslation();
  const { promptText } = useDialogs();
  const approval = useApproveSlot();
  const rejection = useRejectSlot();
  const { id, booking, conflict, competingCount } = item;
  const unit = useFormatter().formatUnit(item.unit);

  function promptRejection(): void {
    void promptText({
      title: t('moves.rejectTitle', { unit }),
      message: t('moves.rejectMessage'),
      inputLabel: t('moves.reason'),
      initialText: conflict && t(`moves.errors.slot_${conflict}`),
      maxLength: 300,
      confirmLabel: t('moves.reject'),
      destructive: true,
      onSubmit: (reason) => rejection.mutateAsync({ id, reason }),
    });
  }

  return (
    <SlotCard booking={booking} requester={[unit, item.contactName, item.contactPhone].filter(Boolean).join(' · ')}>
      {conflict && <Callout tone="danger" icon="alert-circle-outline" message={t(`moves.conflicts.${conflict}`)} />}
      {!conflict && competingCount > 0 && (
        <Callout tone="warning" icon="alert-outline" message={t('moves.competing', { count: competingCount })} />
      )}
      {booking.status === 'pending' && (
        <View className="flex-row gap-2">
          <Button variant="neutral" label={t('moves.reject')} onPress={promptRejection} className="flex-1" />
          <Button
            variant="soft"
            label={t('moves.approve')}
            disabled={conflict !== undefined}
            loading={approval.isPending}
            onPress={() => approval.mutate(id)}
            className="flex-1"
          />
        </View>
      )}
      {booking.status === 'approved' && (
        <Button variant="neutral" label={t('moves.withdraw')} onPress={promptRejection} />
      )}
    </SlotCard>
  );
}
