import type { IconName } from '@/components/ui';
import type { Broadcast, BroadcastStatus } from '@/lib/api/generated/madang.schemas';
import type { Tone } from '@/lib/theme';

type BroadcastState = Exclude<BroadcastStatus, 'failed'> | 'scheduled' | 'synthesisFailed' | 'pushFailed';

export const broadcastStates: Record<BroadcastState, { icon: IconName; tone: Tone }> = {
  scheduled: { icon: 'clock-outline', tone: 'info' },
  draft: { icon: 'timer-sand', tone: 'neutral' },
  synthesising: { icon: 'waveform', tone: 'warning' },
  sent: { icon: 'check-circle-outline', tone: 'success' },
  synthesisFailed: { icon: 'alert-circle-outline', tone: 'danger' },
  pushFailed: { icon: 'alert-circle-outline', tone: 'danger' },
};

/** Refines the status into what the manager needs to know: whether a draft waits for its time, and which step failed. */
export function getBroadcastState({ status, sendAt, audioUrl }: Broadcast): BroadcastState {
  if (status === 'failed') return audioUrl ? 'pushFailed' : 'synthesisFailed';
  return status === 'draft' && Date.parse(sendAt) > Date.now() ? 'scheduled' : status;
}
