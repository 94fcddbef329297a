import type { IconName } from '@/components/ui';
import type { CalendarEntryKind } from '@/lib/api/generated/madang.schemas';
import type { Tone } from '@/lib/theme';

export const entryStyles: Record<CalendarEntryKind, { icon: IconName; tone: Tone }> = {
  notice: { icon: 'bullhorn-outline', tone: 'primary' },
  booking: { icon: 'dumbbell', tone: 'info' },
  move: { icon: 'truck-outline', tone: 'info' },
  inspection: { icon: 'clipboard-check-outline', tone: 'info' },
  elevator: { icon: 'elevator-passenger-outline', tone: 'neutral' },
  ladderTruck: { icon: 'ladder', tone: 'neutral' },
  feeDue: { icon: 'receipt-text-outline', tone: 'warning' },
  voteDeadline: { icon: 'vote-outline', tone: 'warning' },
  fireInspectionDue: { icon: 'fire-extinguisher', tone: 'warning' },
  repairVisit: { icon: 'wrench-outline', tone: 'info' },
  visitor: { icon: 'car-outline', tone: 'info' },
};
