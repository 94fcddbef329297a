import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { entryStyles } from '@/components/calendar/entry-styles';
import { Badge, Callout, Card, Row, Text } from '@/components/ui';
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

type Props = PropsWithChildren<{
  booking: SlotBooking;
  /** Who asked, for staff. It replaces the status, which their filter shows. */ requester?: ReactNode;
}>;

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
      <View className="-my-3">
        <Row
          {...entryStyles[kind]}
          title={`${useFormatter().formatDate(date)} ${t(`calendar.blocks.${block}`)}`}
          subtitle={details.filter(Boolean).join(' · ')}
          trailing={!requester && <Badge tone={statusTones[status]} label={t(`moves.statuses.${status}`)} />}
        />
      </View>
      {requester}
      {memo !== '' && <Text variant="secondary">{memo}</Text>}
      {rejectionReason && <Callout tone="danger" message={t('moves.rejectionReason', { reason: rejectionReason })} />}
      {children}
    </Card>
  );
}
