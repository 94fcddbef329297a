import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Screen, Section } from '@/components/ui';
import type { Facility, FacilitySession } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { useSessions } from '@/lib/hooks/use-sessions';
import { shiftDate } from '@/lib/utils/dates';

import { BookingFooter } from './BookingFooter';
import { FacilityAbout } from './FacilityAbout';
import { FacilityMenu } from './FacilityMenu';
import { SessionLink, SessionOption } from './SessionCard';
import { getSessionState, useMinuteClock } from './sessions';
import { WeekSelector, WeekStrip } from './WeekStrip';

/** The strip pages in steps of seven days from today. */
function getFirstDateOfPage(date: string, today: string): string {
  return shiftDate(today, 7 * Math.floor(differenceInCalendarDays(parseISO(date), parseISO(today)) / 7));
}

export function FacilityScreen({ facility }: { facility: Facility }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isManager = useProfile().access === 'manager';
  const now = useMinuteClock();
  const today = formatter.getToday();
  const [date, setDate] = useState(
    facility.nextSessionAt && !isManager ? formatter.getDateOf(facility.nextSessionAt) : today,
  );
  const [selectedId, setSelectedId] = useState<string>();
  const firstDate = getFirstDateOfPage(date, today);
  const query = useSessions(facility.id, firstDate);
  const daySessions = query.data?.filter((session) => formatter.getDateOf(session.startAt) === date);
  const selected = daySessions?.find(
    (session) => session.id === selectedId && !['cancelled', 'started'].includes(getSessionState(session, now)),
  );
  const timedSession = selected ?? daySessions?.[0];
  const duration =
    timedSession && t('facilities.minutes', { count: differenceInMinutes(timedSession.endAt, timedSession.startAt) });

  function renderSession(session: FacilitySession): ReactElement {
    const props = { session, state: getSessionState(session, now) };
    if (isManager) return <SessionLink key={session.id} {...props} />;
    return (
      <SessionOption
        key={session.id}
        {...props}
        isSelected={session === selected}
        onSelect={() => setSelectedId(session.id)}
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
  return (
    <Screen
      title={facility.name}
      subtitle={[facility.location, duration].filter(Boolean).join(' · ')}
      headerCenter={<WeekSelector firstDate={firstDate} allowsPast={isManager} onSelect={setDate} />}
      actions={isManager && <FacilityMenu facility={facility} />}
      footer={isManager ? managerFooter : selected && <BookingFooter session={selected} now={now} />}
      onRefresh={query.refetch}
    >
      <WeekStrip firstDate={firstDate} selectedDate={date} sessions={query.data ?? []} onSelect={setDate} />
      <Section title={formatter.formatDate(date)}>
        <QueryState
          query={{ ...query, data: daySessions }}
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
