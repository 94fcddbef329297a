import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LatestNotices } from '@/components/notices/LatestNotices';
import { Badge, Button, Callout, IconButton, KeyValueRow, Row, RowGroup, Screen, useDialogs } from '@/components/ui';
import type { ProfileMembership } from '@/lib/api/generated/madang.schemas';
import { invalidateTopics } from '@/lib/api/query-client';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useCancelMembershipRequest } from '@/lib/hooks/use-members';
import { useNotices } from '@/lib/hooks/use-notices';
import { usePermission } from '@/lib/hooks/use-permission';
import { useProfile } from '@/lib/hooks/use-profile';

function WaitingScreen({ membership }: { membership: ProfileMembership }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const cancel = useCancelMembershipRequest();
  const notices = useNotices();
  const notifications = usePermission('notifications');
  const status = membership.status === 'rejected' ? 'rejected' : 'pending';
  const tone = status === 'rejected' ? 'danger' : 'warning';

  async function confirmCancellation(): Promise<void> {
    const options = {
      title: t('join.cancelTitle'),
      message: t('join.cancelMessage'),
      confirmLabel: t('join.cancel'),
      destructive: true,
    };
    if (await confirmAction(options)) cancel.mutate();
  }

  return (
    <Screen
      kind="root"
      title={t(`join.${status}Title`)}
      subtitle={membership.complex.name}
      actions={
        <IconButton icon="account-outline" label={t('common.tabs.my')} onPress={() => router.push('/account')} />
      }
      onRefresh={() => invalidateTopics(['profile', 'notices'])}
    >
      <RowGroup>
        <Row
          icon={status === 'rejected' ? 'close-circle-outline' : 'timer-sand'}
          tone={tone}
          title={membership.unit ? formatter.formatUnit(membership.unit) : membership.complex.name}
          trailing={<Badge tone={tone} label={t(`members.statuses.${status}`)} />}
        />
        <KeyValueRow label={t('join.name')} value={membership.name} />
        <KeyValueRow label={t('join.requestedAt')} value={formatter.formatDateTime(membership.createdAt)} />
      </RowGroup>
      <Callout
        tone={status === 'rejected' ? 'danger' : 'info'}
        message={
          status === 'rejected'
            ? t('join.rejectionReason', { reason: membership.rejectionReason })
            : t('join.pendingMessage')
        }
      />
      {status === 'rejected' && <Button label={t('join.applyAgain')} onPress={() => router.push('/join')} />}
      <RowGroup>
        {status === 'pending' && notifications.status && notifications.status !== 'granted' && (
          <Row icon="bell-outline" tone="warning" title={t('join.notifyMe')} onPress={notifications.request} />
        )}
        <Row icon="ticket-confirmation-outline" title={t('join.haveCode')} onPress={() => router.push('/invitation')} />
        <Row
          icon="card-account-phone-outline"
          tone="info"
          title={t('join.contacts')}
          onPress={() => router.push('/contacts')}
        />
      </RowGroup>
      <LatestNotices query={notices} />
      <Button variant="neutral" label={t('join.cancel')} loading={cancel.isPending} onPress={confirmCancellation} />
    </Screen>
  );
}

export default function WaitingRoute(): ReactElement {
  const { membership } = useProfile();
  return membership ? <WaitingScreen membership={membership} /> : <Redirect href="/join" />;
}
