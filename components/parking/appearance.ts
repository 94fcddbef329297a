import type { IconName } from '@/components/ui';
import type { GateDirection, VisitorStatus } from '@/lib/api/generated/madang.schemas';
import type { Tone } from '@/lib/theme';
import type { Verdict } from '@/lib/utils/parking';

type Appearance = { icon: IconName; tone: Tone };

export const statusTones: Record<VisitorStatus | 'overstay', Tone> = {
  scheduled: 'info',
  inside: 'primary',
  done: 'neutral',
  expired: 'neutral',
  overstay: 'danger',
};

export const directionAppearances: Record<GateDirection, Appearance> = {
  entry: { icon: 'login', tone: 'primary' },
  exit: { icon: 'logout', tone: 'neutral' },
};

export const verdictAppearances: Record<Verdict, Appearance> = {
  registered: { icon: 'check-circle', tone: 'success' },
  visitor: { icon: 'account-clock', tone: 'info' },
  unknown: { icon: 'alert', tone: 'danger' },
  left: { icon: 'logout', tone: 'warning' },
  overstay: { icon: 'clock-alert', tone: 'danger' },
};
