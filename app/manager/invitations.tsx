import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, OptionField, SelectField, useSchemaForm } from '@/components/form';
import { Button, Callout, Card, KeyValueRow, ListScreen, QueryGate, StateCard } from '@/components/ui';
import type { HouseholdInvitationBatch } from '@/lib/api/generated/madang.schemas';
import { useBuildings } from '@/lib/hooks/use-complexes';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useInviteBuilding, usePrintInvitations } from '@/lib/hooks/use-invitations';
import { buildingInvitationSchema } from '@/lib/validations/membership';

function IssuedLetters({ batch, onBack }: { batch: HouseholdInvitationBatch; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const print = usePrintInvitations();
  const items = batch.items.map((item) => ({ ...item, id: item.code }));
  return (
    <ListScreen
      title={t('invitations.readyTitle', { count: items.length })}
      subtitle={t('invitations.expiresOn', { date: formatter.formatDateTime(batch.expiresAt) })}
      onBack={onBack}
      header={<Callout tone="warning" message={t('invitations.shownOnce')} />}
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

export default function InvitationsRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const buildingsQuery = useBuildings();
  const form = useSchemaForm(buildingInvitationSchema, { building: '', audience: 'unregistered' });
  const invite = useInviteBuilding();

  if (invite.data) return <IssuedLetters batch={invite.data} onBack={invite.reset} />;
  return (
    <QueryGate query={buildingsQuery} title={t('invitations.title')}>
      {(buildings) => (
        <FormScreen
          form={form}
          confirmsDiscard={false}
          title={t('invitations.title')}
          subtitle={t('invitations.subtitle')}
          submitLabel={t('invitations.create')}
          onSubmit={({ building, audience }) =>
            invite.mutateAsync({ building, includesRegistered: audience === 'all' })
          }
        >
          {buildings.length === 0 ? (
            <StateCard icon="office-building-outline" tone="neutral" title={t('common.noBuildings')} />
          ) : (
            <Card>
              <SelectField
                name="building"
                label={t('common.building')}
                options={buildings.map((value) => ({ value, label: formatter.formatBuilding(value) }))}
              />
            </Card>
          )}
          <OptionField
            name="audience"
            label={t('invitations.audience')}
            options={[
              { value: 'unregistered', label: t('invitations.audiences.unregistered'), icon: 'home-outline' },
              { value: 'all', label: t('invitations.audiences.all'), icon: 'home-group' },
            ]}
          />
          <Callout message={t('invitations.rules')} />
        </FormScreen>
      )}
    </QueryGate>
  );
}
