import type { IconName } from '@/components/ui';
import type { ComplaintCategory, ComplaintEventKind, ComplaintSummary } from '@/lib/api/generated/madang.schemas';
import type { Tone } from '@/lib/theme';

type Appearance = { icon: IconName; tone: Tone };

export const categoryAppearances: Record<ComplaintCategory, Appearance> = {
  complaint: { icon: 'message-alert-outline', tone: 'info' },
  defect: { icon: 'wrench-outline', tone: 'danger' },
};

/** Every status is also the kind of the event that sets it. */
export const eventAppearances: Record<ComplaintEventKind, Appearance> = {
  received: { icon: 'inbox-arrow-down-outline', tone: 'info' },
  inProgress: { icon: 'progress-wrench', tone: 'warning' },
  resolved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  reopened: { icon: 'restore', tone: 'info' },
  reply: { icon: 'message-text-outline', tone: 'neutral' },
  assigned: { icon: 'account-outline', tone: 'neutral' },
  visitScheduled: { icon: 'calendar-check-outline', tone: 'primary' },
  visitCancelled: { icon: 'calendar-remove-outline', tone: 'neutral' },
};

export function isOpen({ status }: ComplaintSummary): boolean {
  return status === 'received' || status === 'inProgress';
}
