import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import type { Call } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';

export const staffIcons = { manager: 'office-building-outline', guard: 'shield-account-outline' } as const;

/** The other side of `call`: a household for staff, and an office or a door for residents. */
export function useCallPeer(call: Call): { name: string; icon: IconName } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (useProfile().access !== 'resident') return { name: formatter.formatUnit(call.unit), icon: 'home-outline' };
  if (call.staffRole) return { name: t(`calls.staff.${call.staffRole}`), icon: staffIcons[call.staffRole] };
  return { name: call.doorName ?? '', icon: 'doorbell-video' };
}
