import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, useDialogs } from '@/components/ui';
import type { SessionAttendee } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSetAttendance } from '@/lib/hooks/use-sessions';

import { BookingBadge } from './BookingBadge';
import { useBookingCancellation } from './use-booking-cancellation';

const marks = [
  { status: 'attended', label: 'facilities.roster.markAttended', icon: 'check-circle-outline' },
  { status: 'noShow', label: 'facilities.roster.markNoShow', icon: 'account-off-outline' },
  { status: 'booked', label: 'facilities.roster.clearMark', icon: 'restore' },
] as const;

type Props = { attendee: SessionAttendee; isAttendanceOpen: boolean; isUpcoming: boolean };

export function AttendeeRow({ attendee, isAttendanceOpen, isUpcoming }: Props): ReactElement {
  const { t } = useTranslation();
  const { showActions } = useDialogs();
  const attendance = useSetAttendance();
  const cancellation = useBookingCancellation(attendee);
  const title = useFormatter().formatUnit(attendee.unit);
  const hasSeat = marks.some(({ status }) => status === attendee.status);
  const actions = [
    ...marks
      .filter(({ status }) => hasSeat && isAttendanceOpen && status !== attendee.status)
      .map(({ status, label, icon }) => ({
        label: t(label),
        icon,
        onPress: () => attendance.mutate({ bookingId: attendee.id, status }),
      })),
    ...(isUpcoming ? [{ ...cancellation, icon: 'close' as const, destructive: true }] : []),
  ];
  return (
    <Row
      title={title}
      subtitle={attendee.name ?? t(attendee.byOffice ? 'facilities.byOffice' : 'community.formerResident')}
      trailing={<BookingBadge status={attendee.status} />}
      onPress={actions.length > 0 ? () => showActions({ title, actions }) : undefined}
    />
  );
}
