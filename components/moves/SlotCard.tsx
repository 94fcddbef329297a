import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { entryStyles } from '@/components/calendar/entry-styles';
import { Badge, Callout, Card, IconChip, Text } from '@/components/ui';
import type { SlotBooking, SlotBookingStatus } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import type { Tone } from '@/lib/theme';

const statusTones: Record<SlotBookingStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};

type Props = PropsWithChildren<{ booking: SlotBooking; /** Who asked, for staff. */ requester?: string }>;

export function SlotCard({ booking, requester, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, date, block, status, memo, rejectionReason } = booking;
  const details = [
    t(`moves.kinds.${kind}`),
    booking.ladderTruck && t('moves.ladderTruck'),
    booking.elevator && t('moves.elevator'),
  ];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconChip {...entryStyles[kind]} />
        <View className="flex-1">
          <Text strong>{`${useFormatter().formatDate(date)} · ${t(`calendar.blocks.${block}`)}`}</Text>
          <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
        </View>
        <Badge tone={statusTones[status]} label={t(`moves.statuses.${status}`)} />
      </View>
      {requester && (
        <Text strong selectable variant="secondary" color="text">
          {requester}
        </Text>
      )}
      {memo !== '' && <Text variant="secondary">{memo}</Text>}
      {rejectionReason && <Callout tone="danger" message={t('moves.rejectionReason', { reason: rejectionReason })} />}
      {children}
    </Card>
  );
}
