import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, KeyValueRow, ListScreen } from '@/components/ui';
import type { HouseholdInvitationBatch } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { usePrintInvitations } from '@/lib/hooks/use-invitations';

/** The new codes of a building, which the server cannot show again. */
export function IssuedLetters({
  batch,
  onBack,
}: {
  batch: HouseholdInvitationBatch;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const print = usePrintInvitations();
  const items = batch.items.map((item) => ({ ...item, id: item.code }));
  const skippedUnits = batch.skippedUnits?.map((unit) => formatter.formatUnit(unit)).join(', ');
  return (
    <ListScreen
      title={t('invitations.readyTitle', { count: items.length })}
      subtitle={t('invitations.expiresOn', { date: formatter.formatDateTime(batch.expiresAt) })}
      onBack={onBack}
      header={
        <>
          <Callout tone="warning" message={t('invitations.shownOnce')} />
          {skippedUnits ? <Callout message={t('invitations.skippedUnits', { units: skippedUnits })} /> : null}
        </>
      }
      footer={
        <Button
          icon="printer-outline"
          label={t('invitations.print')}
          loading={print.isPending}
          onPress={() => print.mutate(batch)}
        />
      }
      query={{ data: items, error: null, fetchStatus: 'idle', refetch: () => Promise.resolve() }}
      renderItem={({ unit, code }) => <KeyValueRow label={formatter.formatUnit(unit)} value={code} />}
      empty={{ icon: 'qrcode', title: t('invitations.errors.no_households_to_invite') }}
    />
  );
}
