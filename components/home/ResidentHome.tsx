import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenDoorCard } from '@/components/doors/OpenDoorCard';
import { FeeSummaryCard } from '@/components/fees/FeeSummaryCard';
import { MoveInCallout } from '@/components/my/MoveInCallout';
import { LatestNotices } from '@/components/notices/LatestNotices';
import { InboxButton } from '@/components/notifications/InboxButton';
import { IconButton, QueryState, Screen, Skeleton } from '@/components/ui';
import { usePrefetchContacts } from '@/lib/hooks/use-contacts';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useHome } from '@/lib/hooks/use-home';
import { useUnreadCounts } from '@/lib/hooks/use-notifications';
import { useProfile } from '@/lib/hooks/use-profile';

import { ShortcutGrid } from './ShortcutGrid';

function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-28 rounded-card" />
      <Skeleton className="h-[88px] rounded-card" />
    </>
  );
}

export function ResidentHome(): ReactElement {
  const { t } = useTranslation();
  const { membership, access } = useProfile();
  const formatter = useFormatter();
  const home = useHome();
  usePrefetchContacts(home.isSuccess);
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
      <MoveInCallout />
      <QueryState query={home} skeleton={access === 'resident' && <HomeSkeleton />}>
        {({ doors, fee }) => (
          <>
            {access === 'resident' && <OpenDoorCard doors={doors} />}
            {fee && <FeeSummaryCard summary={fee} />}
          </>
        )}
      </QueryState>
      <ShortcutGrid unreadCounts={useUnreadCounts()} />
      {(home.data || home.isFetching) && <LatestNotices query={{ ...home, data: home.data?.notices }} />}
    </Screen>
  );
}
