import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconButton, QueryState, Row, RowGroup, Screen, useDialogs } from '@/components/ui';
import type { LoginSession } from '@/lib/api/generated/madang.schemas';
import { useLoginSessions, useRevokeLoginSession } from '@/lib/hooks/use-account';
import { useFormatter } from '@/lib/hooks/use-formatter';

function DeviceRow({ session }: { session: LoginSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const revoke = useRevokeLoginSession(session.id);
  const name = session.deviceName || t('my.devices.unknown');

  async function confirmSignOut(): Promise<void> {
    const options = {
      title: t('my.signOutTitle'),
      message: t('my.devices.signOutMessage', { name }),
      confirmLabel: t('my.signOut'),
    };
    if (await confirmAction({ ...options, destructive: true })) revoke.mutate();
  }

  return (
    <Row
      icon="cellphone"
      tone={session.current ? 'primary' : 'neutral'}
      title={name}
      subtitle={t('my.devices.lastUsed', { time: formatter.formatDateTime(session.lastUsedAt) })}
      trailing={
        session.current ? (
          <Badge label={t('my.devices.current')} />
        ) : (
          <IconButton
            plain
            icon="logout"
            label={t('my.devices.signOutLabel', { name })}
            disabled={revoke.isPending}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}

export default function DevicesRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useLoginSessions();
  return (
    <Screen title={t('my.devices.title')} subtitle={t('my.devices.subtitle')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(sessions) => (
          <RowGroup>
            {sessions.map((session) => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Screen>
  );
}
