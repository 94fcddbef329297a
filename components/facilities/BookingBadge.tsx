import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { FacilityBookingStatus } from '@/lib/api/generated/madang.schemas';
import type { Tone } from '@/lib/theme';

const tones: Record<FacilityBookingStatus, Tone> = {
  booked: 'info',
  waiting: 'warning',
  attended: 'success',
  noShow: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function BookingBadge({ status, position }: { status: FacilityBookingStatus; position?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      tone={tones[status]}
      label={position ? t('facilities.waitingPosition', { position }) : t(`facilities.statuses.${status}`)}
    />
  );
}
