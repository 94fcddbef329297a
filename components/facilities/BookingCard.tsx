import { useMinuteClock } from './use-minute-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Row, Text } from '@/components/ui';
import type { FacilityBooking } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { BookingBadge } from './BookingBadge';
import { formatSchedule } from './sessions';
import { useBookingCancellation } from './use-booking-cancellation';

export function BookingCard({ booking }: { booking: FacilityBooking }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useMinuteClock();
  const cancellation = useBookingCancellation(booking);
  const { status, cancellableUntil, cancellationReason } = booking;
  const isUpcoming = Date.parse(booking.startAt) > now && (status === 'booked' || status === 'waiting');
  const isCancellable = status === 'waiting' || now < Date.parse(cancellableUntil);
  const seatHint = isCancellable
    ? t('facilities.cancellableUntil', { time: formatter.formatDateTime(cancellableUntil) })
    : t('facilities.notCancellable');
  const details = [booking.location, booking.byOffice && t('facilities.byOffice')].filter(Boolean).join(' · ');
  return (
    <Card flush className="px-4">
      <Row
        icon="calendar-check-outline"
        tone={isUpcoming ? 'primary' : 'neutral'}
        title={booking.facilityName}
        subtitle={[formatSchedule(formatter, booking), details].filter(Boolean).join('\n')}
        trailing={<BookingBadge status={status} position={booking.waitlistPosition} />}
      />
      {cancellationReason ? (
        <Text variant="secondary" className="border-t border-border py-3">
          {`${t('facilities.sessionCancelled')} · ${cancellationReason}`}
        </Text>
      ) : null}
      {isUpcoming && (
        <View className="min-h-12 flex-row items-center gap-3 border-t border-border">
          <Text variant="caption" className="flex-1 py-2">
            {status === 'waiting' ? t('facilities.waitingHint') : seatHint}
          </Text>
          {isCancellable && <Button variant="link" className="max-w-[50%]" {...cancellation} />}
        </View>
      )}
    </Card>
  );
}
