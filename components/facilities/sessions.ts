import type { FacilitySession } from '@/lib/api/generated/madang.schemas';
import type { Formatter } from '@/lib/utils/format';

export type SessionState = 'cancelled' | 'started' | 'notOpen' | 'full' | 'available';

export function getSessionState(session: FacilitySession, now: number): SessionState {
  if (session.cancellationReason !== undefined) return 'cancelled';
  if (Date.parse(session.startAt) <= now) return 'started';
  if (session.bookedCount >= session.capacity) return 'full';
  return Date.parse(session.opensAt) > now ? 'notOpen' : 'available';
}

export function isUpcoming(state: SessionState): boolean {
  return state !== 'cancelled' && state !== 'started';
}

type TimeRange = { startAt: string; endAt: string };

export function formatTimeRange(formatter: Formatter, { startAt, endAt }: TimeRange): string {
  return `${formatter.formatTime(startAt)} – ${formatter.formatTime(endAt)}`;
}

export function formatSchedule(formatter: Formatter, range: TimeRange): string {
  return `${formatter.formatDate(formatter.getDateOf(range.startAt))} ${formatTimeRange(formatter, range)}`;
}
