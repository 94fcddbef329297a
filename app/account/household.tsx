import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseholdDetails } from '@/components/my/HouseholdDetails';
import { OfficeContact } from '@/components/office/OfficeContact';
import { Button, QueryState, Screen, SkeletonCards, useDialogs } from '@/components/ui';
import type { ProfileMembership } from '@/lib/api/generated/madang.schemas';
import { useEndOwnMembership, useOwnHousehold } from '@/lib/hooks/use-households';
import { useProfile } from '@/lib/hooks/use-profile';

function HouseholdScreen({ membership }: { membership: ProfileMembership }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const household = useOwnHousehold();
  const leave = useEndOwnMembership();

  async function confirmLeaving(): Promise<void> {
    const options = {
      title: t('my.household.leaveTitle'),
      message: t('my.household.leaveMessage'),
      confirmLabel: t('my.household.leaveConfirm'),
    };
    if (await confirmAction({ ...options, destructive: true })) leave.mutate();
  }

  return (
    <Screen title={t('my.household.title')} onRefresh={household.refetch}>
      <QueryState query={household} skeleton={<SkeletonCards count={2} />}>
        {(data) => <HouseholdDetails {...data} membership={membership} />}
      </QueryState>
      <OfficeContact />
      {household.data && (
        <Button variant="danger" label={t('my.household.leave')} loading={leave.isPending} onPress={confirmLeaving} />
      )}
    </Screen>
  );
}

export default function HouseholdRoute(): ReactElement {
  const { membership } = useProfile();
  return membership?.status === 'verified' && membership.unit ? (
    <HouseholdScreen membership={membership} />
  ) : (
    <Redirect href="/" />
  );
}
