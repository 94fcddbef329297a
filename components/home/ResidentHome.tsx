import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenDoorCard } from '@/components/doors/OpenDoorCard';
import { FeeSummaryCard } from '@/components/fees/FeeSummaryCard';
import { LatestNotices } from '@/components/notices/LatestNotices';
import { InboxButton } from '@/components/notifications/InboxButton';
import { IconButton, Screen } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useHome } from '@/lib/hooks/use-home';
import { useUnreadCounts } from '@/lib/hooks/use-notifications';
import { useProfile } from '@/lib/hooks/use-profile';

import { ShortcutGrid } from './ShortcutGrid';

export function ResidentHome(): ReactElement {
  const { t } = useTranslation();
  const { membership, access } = useProfile();
  const formatter = useFormatter();
  const home = useHome();
  return (
    <Screen
      kind="tab"
      title={membership?.unit && formatter.formatUnit(membership.unit)}
      subtitle={membership?.complex.name}
      actions={
        <>
          {access === 'resident' && (
            <IconButton icon="phone-outline" label={t('home.callOffice')} onPress={() => router.push('/calls')} />
          )}
          <InboxButton />
        </>
      }
      onRefresh={home.refetch}
    >
      {access === 'resident' && <OpenDoorCard doors={home.data?.doors} />}
      {home.data?.fee && <FeeSummaryCard summary={home.data.fee} />}
      <ShortcutGrid unreadCounts={useUnreadCounts()} />
      <LatestNotices query={{ ...home, data: home.data?.notices }} />
    </Screen>
  );
}
