import { useMinuteClock } from './use-minute-clock';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Callout, Card, IconButton, ListScreen, StatStrip, Text, useDialogs } from '@/components/ui';
import type { QueryLike } from '@/components/ui/QueryState';
import type { SessionRoster } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useCancelSession } from '@/lib/hooks/use-sessions';

import { AttendeeRow } from './AttendeeRow';
import { CapacityBar, SessionBadge } from './SessionCard';
import { formatSchedule, getSessionState, isUpcoming, type SessionState } from './sessions';

function SessionMenu({ roster: { facilityName, session } }: { roster: SessionRoster }): ReactElement {
  const { t } = useTranslation();
  const { promptText, showActions } = useDialogs();
  const cancellation = useCancelSession(session.id);

  function promptCancellation(): void {
    void promptText({
      title: t('facilities.cancelSessionTitle'),
      message: t('facilities.cancelSessionMessage'),
      inputLabel: t('facilities.reason'),
      maxLength: 300,
      confirmLabel: t('facilities.cancelSession'),
      destructive: true,
      onSubmit: cancellation.mutateAsync,
    });
  }

  function openMenu(): void {
    showActions({
      title: facilityName,
      actions: [
        {
          label: t('facilities.changeCapacity'),
          icon: 'account-multiple-outline',
          onPress: () => router.push(`/manager/sessions/${session.id}/capacity`),
        },
        {
          label: t('facilities.cancelSession'),
          icon: 'calendar-remove-outline',
          destructive: true,
          onPress: promptCancellation,
        },
      ],
    });
  }

  return <IconButton icon="dots-horizontal" label={t('common.more')} onPress={openMenu} />;
}

function RosterSummary({
  roster: { session, attendees },
  state,
}: {
  roster: SessionRoster;
  state: SessionState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text strong>{t('facilities.seats')}</Text>
          <SessionBadge session={session} state={state} />
        </View>
        <CapacityBar session={session} state={state} />
      </View>
      <StatStrip
        stats={[
          { label: t('facilities.roster.booked'), value: String(session.bookedCount) },
          { label: t('facilities.roster.waiting'), value: String(session.waitingCount) },
          {
            label: t('facilities.roster.attended'),
            value: String(attendees.filter(({ status }) => status === 'attended').length),
          },
        ]}
      />
    </Card>
  );
}

export function RosterScreen({
  roster,
  query,
}: {
  roster: SessionRoster;
  query: QueryLike<SessionRoster>;
}): ReactElement {
  const { t } = useTranslation();
  const { session, attendees } = roster;
  const now = useMinuteClock();
  const state = getSessionState(session, now);
  const isChangeable = isUpcoming(state);
  const isAttendanceOpen = Date.parse(roster.attendanceOpensAt) <= now;
  return (
    <ListScreen
      title={roster.facilityName}
      subtitle={formatSchedule(useFormatter(), session)}
      actions={isChangeable && <SessionMenu roster={roster} />}
      header={
        <>
          <RosterSummary roster={roster} state={state} />
          {isAttendanceOpen && attendees.length > 0 && <Callout message={t('facilities.roster.attendanceHint')} />}
        </>
      }
      footer={
        isChangeable &&
        state !== 'full' && (
          <Button
            icon="phone-outline"
            label={t('facilities.officeBooking')}
            onPress={() => router.push(`/manager/sessions/${session.id}/book`)}
          />
        )
      }
      query={{ ...query, data: attendees }}
      renderItem={(attendee) => (
        <AttendeeRow attendee={attendee} isAttendanceOpen={isAttendanceOpen} isUpcoming={isChangeable} />
      )}
      empty={{
        icon: 'account-multiple-outline',
        tone: 'neutral',
        title: t(state === 'cancelled' ? 'facilities.errors.session_cancelled' : 'facilities.roster.emptyTitle'),
      }}
    />
  );
}
