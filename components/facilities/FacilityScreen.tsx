import { useMinuteClock } from './use-minute-clock';
import { SessionsSkeleton } from './FacilitySkeletons';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Screen, Section, Text } from '@/components/ui';
import type { Facility, FacilitySession } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';

import { BookingFooter } from './BookingFooter';
import { FacilityAbout } from './FacilityAbout';
import { FacilityMenu } from './FacilityMenu';
import { SessionLink, SessionOption } from './SessionCard';
import { getSessionState, isUpcoming } from './sessions';
import type { Schedule } from './use-schedule';
import { WeekSelector, WeekStrip } from './WeekStrip';

type Props = { facility: Facility; schedule: Schedule; onRefresh: () => Promise<unknown> };

export function FacilityScreen({ facility, schedule, onRefresh }: Props): ReactElement {
  const { date, selectDate, firstDate, query } = schedule;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isManager = useProfile().access === 'manager';
  const now = useMinuteClock();
  const [selectedId, setSelectedId] = useState<string>();
  const daySessions = query.data?.filter((session) => formatter.getDateOf(session.startAt) === date);
  const upcomingSessions = daySessions?.filter((session) => isUpcoming(getSessionState(session, now))) ?? [];
  const selected = upcomingSessions.find((session) => session.id === selectedId);
  const timedSession = selected ?? daySessions?.[0];
  const duration =
    timedSession && t('facilities.minutes', { count: differenceInMinutes(timedSession.endAt, timedSession.startAt) });

  function selectSession(id: string): void {
    selectDate(date); // A refetched nextSessionAt must not move the screen away from the selection.
    setSelectedId(id);
  }

  function renderSession(session: FacilitySession): ReactElement {
    const props = { session, state: getSessionState(session, now) };
    if (isManager) return <SessionLink key={session.id} {...props} />;
    return (
      <SessionOption
        key={session.id}
        {...props}
        isSelected={session === selected}
        onSelect={() => selectSession(session.id)}
      />
    );
  }

  const managerFooter = (
    <Button
      icon="plus"
      label={t('facilities.addSessions')}
      onPress={() => router.push(`/manager/facilities/${facility.id}/sessions`)}
    />
  );
  const residentFooter = selected ? (
    <BookingFooter session={selected} now={now} />
  ) : (
    upcomingSessions.length > 0 && (
      <Text variant="secondary" className="py-2 text-center">
        {t('facilities.chooseSession')}
      </Text>
    )
  );
  return (
    <Screen
      title={facility.name}
      subtitle={[facility.location, duration].filter(Boolean).join(' · ')}
      headerCenter={<WeekSelector firstDate={firstDate} allowsPast={isManager} onSelect={selectDate} />}
      actions={isManager && <FacilityMenu facility={facility} />}
      footer={isManager ? managerFooter : residentFooter}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
    >
      <WeekStrip firstDate={firstDate} selectedDate={date} sessions={query.data ?? []} onSelect={selectDate} />
      <Section title={formatter.formatDate(date)}>
        <QueryState
          query={{ ...query, data: daySessions }}
          skeleton={<SessionsSkeleton />}
          empty={{
            icon: 'calendar-blank-outline',
            tone: 'neutral',
            title: t('facilities.noSessions'),
            message: t('facilities.noSessionsHint'),
          }}
        >
          {(sessions) => sessions.map(renderSession)}
        </QueryState>
      </Section>
      <FacilityAbout facility={facility} />
    </Screen>
  );
}
