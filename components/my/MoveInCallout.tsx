import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';

/** Tells a member who has not moved in yet when the other features start. Renders nothing for anyone else. */
export function MoveInCallout(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { access, membership } = useProfile();
  if (access !== 'incoming' || !membership?.startsAt) return null;
  const date = formatter.formatDate(formatter.getDateOf(membership.startsAt));
  return <Callout icon="truck-outline" message={t('my.household.incomingMessage', { date })} />;
}
