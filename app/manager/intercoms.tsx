import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { doorKinds } from '@/components/doors/door-labels';
import { Badge, Button, Callout, ListScreen, Row, Sheet, Text, useDialogs } from '@/components/ui';
import type { Intercom } from '@/lib/api/generated/madang.schemas';
import { useIntercoms, useIssueIntercomSecret, useRevokeIntercomSecret } from '@/lib/hooks/use-calls';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { copyText } from '@/lib/utils/clipboard';

const statusTones = { disabled: 'neutral', issued: 'success', missing: 'warning' } as const;

function getStatus({ enabled, secretIssuedAt }: Intercom): keyof typeof statusTones {
  if (!enabled) return 'disabled';
  return secretIssuedAt ? 'issued' : 'missing';
}

function SecretSheet({ secret, onClose }: { secret: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const copySecret = (): void => void copyText(secret, t('calls.intercoms.copied'));
  return (
    <Sheet title={t('calls.intercoms.secretTitle')} onClose={onClose}>
      <Callout tone="warning" icon="key-outline" message={t('calls.intercoms.secretHint')} />
      <Text strong selectable variant="secondary" color="text" className="py-4 text-center">
        {secret}
      </Text>
      <Button icon="content-copy" label={t('calls.intercoms.copy')} onPress={copySecret} />
    </Sheet>
  );
}

export default function IntercomsRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showActions, confirmAction } = useDialogs();
  const issuance = useIssueIntercomSecret();
  const revocation = useRevokeIntercomSecret();

  async function confirmInvalidation(
    intercom: Intercom,
    confirmLabel: string,
    invalidate: (id: string) => void,
  ): Promise<void> {
    const options = {
      title: intercom.name,
      message: t('calls.intercoms.invalidateMessage'),
      confirmLabel,
      destructive: true,
    };
    if (await confirmAction(options)) invalidate(intercom.id);
  }

  function offerActions(intercom: Intercom): void {
    const [replaceLabel, revokeLabel] = [t('calls.intercoms.replace'), t('calls.intercoms.revoke')];
    showActions({
      title: intercom.name,
      actions: intercom.secretIssuedAt
        ? [
            {
              label: replaceLabel,
              icon: 'key-change',
              onPress: () => confirmInvalidation(intercom, replaceLabel, issuance.mutate),
            },
            {
              label: revokeLabel,
              icon: 'key-remove',
              destructive: true,
              onPress: () => confirmInvalidation(intercom, revokeLabel, revocation.mutate),
            },
          ]
        : [{ label: t('calls.intercoms.issue'), icon: 'key-plus', onPress: () => issuance.mutate(intercom.id) }],
    });
  }

  return (
    <>
      <ListScreen
        title={t('calls.intercoms.title')}
        subtitle={t('calls.intercoms.subtitle')}
        query={useIntercoms()}
        renderItem={(intercom) => (
          <Row
            {...doorKinds.intercom}
            title={intercom.name}
            subtitle={
              intercom.secretIssuedAt
                ? t('calls.intercoms.issuedOn', {
                    time: formatter.formatDay(formatter.getDateOf(intercom.secretIssuedAt)),
                  })
                : t('calls.intercoms.cannotCall')
            }
            trailing={
              <Badge
                tone={statusTones[getStatus(intercom)]}
                label={t(`calls.intercoms.statuses.${getStatus(intercom)}`)}
              />
            }
            onPress={() => offerActions(intercom)}
          />
        )}
        empty={{
          icon: 'doorbell-video',
          title: t('calls.intercoms.emptyTitle'),
          message: t('calls.intercoms.emptyMessage'),
          action: { label: t('doors.devices.add'), onPress: () => router.push('/manager/doors/new?kind=intercom') },
        }}
      />
      {issuance.data && <SecretSheet secret={issuance.data.secret} onClose={issuance.reset} />}
    </>
  );
}
