import { dialNumber } from '@/lib/utils/dialer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Callout, useDialogs, IconButton, Text } from '@/components/ui';
import type { SlotQueueItem } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useApproveSlot, useRejectSlot } from '@/lib/hooks/use-slots';

import { SlotCard } from './SlotCard';

function Requester({ item: { unit, contactName: name, contactPhone: phone } }: { item: SlotQueueItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-surfaceMuted pl-3 pr-1">
      <View className="flex-1 py-2">
        <Text strong variant="secondary" color="text">
          {useFormatter().formatUnit(unit)}
        </Text>
        {name !== undefined && (
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="caption" className="shrink">
              {name}
            </Text>
            <Text tabular selectable variant="caption">
              {phone}
            </Text>
          </View>
        )}
      </View>
      {phone ? (
        <IconButton plain icon="phone-outline" label={t('moves.call', { name })} onPress={() => dialNumber(phone)} />
      ) : null}
    </View>
  );
}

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
    <SlotCard booking={booking} requester={<Requester item={item} />}>
      {conflict && <Callout tone="danger" icon="alert-circle-outline" message={t(`moves.conflicts.${conflict}`)} />}
      {!conflict && competingCount > 0 && (
        <Callout tone="warning" icon="alert-outline" message={t('moves.competing', { count: competingCount })} />
      )}
      {booking.status === 'pending' && (
        <View className="flex-row flex-wrap gap-2">
          <Button variant="neutral" label={t('moves.reject')} onPress={promptRejection} className="min-w-[45%] grow" />
          <Button
            variant="soft"
            label={t('moves.approve')}
            disabled={conflict !== undefined}
            loading={approval.isPending && approval.variables === id}
            onPress={() => approval.mutate(id)}
            className="min-w-[45%] grow"
          />
        </View>
      )}
      {booking.status === 'approved' && (
        <Button variant="neutral" label={t('moves.withdraw')} onPress={promptRejection} />
      )}
    </SlotCard>
  );
}
