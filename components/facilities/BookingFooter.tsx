import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text, useDialogs } from '@/components/ui';
import { getErrorMessage, hasErrorCode } from '@/lib/api/error';
import type { BookingReceipt, FacilitySession } from '@/lib/api/generated/madang.schemas';
import { useBookSession, useJoinWaitlist } from '@/lib/hooks/use-bookings';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { showBanner } from '@/lib/utils/banner';
import { playHaptic } from '@/lib/utils/haptics';

import { getSessionState } from './sessions';
import { useBookingCancellation } from './use-booking-cancellation';

type Props = { session: FacilitySession; now: number };

function CancelButton({ booking, disabled }: { booking: BookingReceipt; disabled: boolean }): ReactElement {
  return <Button variant="danger" disabled={disabled} {...useBookingCancellation(booking)} />;
}

/** Always asks for a seat first, since the count on screen can be a second old. */
function BookButton({ session, now }: Props): ReactElement {
  const { t } = useTranslation();
  const time = useFormatter().formatTime(session.startAt);
  const { confirmAction } = useDialogs();
  const book = useBookSession();
  const join = useJoinWaitlist();

  async function handleRefusal(error: Error): Promise<void> {
    if (!hasErrorCode(error, 'session_full')) return showBanner('danger', getErrorMessage(error));
    playHaptic('warning');
    const options = {
      title: t('facilities.fullTitle'),
      message: t('facilities.fullMessage'),
      confirmLabel: t('facilities.joinWaitlist'),
    };
    if (!(await confirmAction(options))) return;
    join.mutate(session.id, {
      onSuccess: ({ status }) =>
        showBanner('success', t(status === 'waiting' ? 'facilities.joinedWaitlist' : 'facilities.booked')),
    });
  }

  return (
    <Button
      label={t(getSessionState(session, now) === 'full' ? 'facilities.bookOrWait' : 'facilities.book', { time })}
      disabled={Date.parse(session.opensAt) > now}
      loading={book.isPending || join.isPending}
      onPress={() => void book.mutateAsync(session.id).catch(handleRefusal)}
    />
  );
}

/** The action for the selected session, under a sentence with its deadline. */
export function BookingFooter({ session, now }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { booking, opensAt, cancellableUntil } = session;
  const isBeforeDeadline = now < Date.parse(cancellableUntil);
  const isWaiting = booking?.status === 'waiting';

  function getHint(): string {
    if (!booking && Date.parse(opensAt) > now)
      return t('facilities.opensAt', { time: formatter.formatDateTime(opensAt) });
    if (isWaiting || (!booking && getSessionState(session, now) === 'full')) return t('facilities.waitingHint');
    if (!isBeforeDeadline) return t('facilities.notCancellable');
    return t('facilities.cancellableUntil', { time: formatter.formatDateTime(cancellableUntil) });
  }

  return (
    <>
      <Text aria-live="polite" variant="caption" className="text-center">
        {getHint()}
      </Text>
      {booking ? (
        <CancelButton booking={booking} disabled={!isWaiting && !isBeforeDeadline} />
      ) : (
        <BookButton session={session} now={now} />
      )}
    </>
  );
}
