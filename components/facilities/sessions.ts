import { useEffect, useState } from 'react';

import type { FacilitySession } from '@/lib/api/generated/madang.schemas';
import type { Formatter } from '@/lib/utils/format';

export type SessionState = 'cancelled' | 'started' | 'notOpen' | 'full' | 'available';

export function getSessionState(session: FacilitySession, now: number): SessionState {
  if (session.cancellationReason !== undefined) return 'cancelled';
  if (Date.parse(session.startAt) <= now) return 'started';
  if (session.bookedCount >= session.capacity) return 'full';
  return Date.parse(session.opensAt) > now ? 'notOpen' : 'available';
}

type TimeRange = { startAt: string; endAt: string };

export function formatTimeRange(formatter: Formatter, { startAt, endAt }: TimeRange): string {
  return `${formatter.formatTime(startAt)} – ${formatter.formatTime(endAt)}`;
}

export function formatSchedule(formatter: Formatter, range: TimeRange): string {
  return `${formatter.formatDate(formatter.getDateOf(range.startAt))} ${formatTimeRange(formatter, range)}`;
}

const MINUTE_MS = 60_000;

/** The current time, renewed as each minute begins: sessions open, start and stop being cancellable on the minute. */
export function useMinuteClock(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
