import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, OptionField, SelectField, useSchemaForm } from '@/components/form';
import { IssuedLetters } from '@/components/office/IssuedLetters';
import { Callout, Card, QueryGate, Screen, SkeletonForm, StateCard } from '@/components/ui';
import { useBuildings } from '@/lib/hooks/use-complexes';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useInviteBuilding } from '@/lib/hooks/use-invitations';
import { buildingInvitationSchema } from '@/lib/validations/membership';

function LettersForm({ buildings }: { buildings: string[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useSchemaForm(buildingInvitationSchema, { building: '', audience: 'unregistered' });
  const invite = useInviteBuilding();

  if (invite.data) return <IssuedLetters batch={invite.data} onBack={invite.reset} />;
  return (
    <FormScreen
      form={form}
      confirmsDiscard={false}
      title={t('invitations.title')}
      subtitle={t('invitations.subtitle')}
      submitLabel={t('invitations.create')}
      onSubmit={({ building, audience }) => invite.mutateAsync({ building, includesRegistered: audience === 'all' })}
    >
      <Card>
        <SelectField
          name="building"
          label={t('common.building')}
          options={buildings.map((value) => ({ value, label: formatter.formatBuilding(value) }))}
        />
      </Card>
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
  );
}

export default function InvitationsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate query={useBuildings()} title={t('invitations.title')} skeleton={<SkeletonForm fieldCount={3} />}>
      {(buildings) =>
        buildings.length > 0 ? (
          <LettersForm buildings={buildings} />
        ) : (
          <Screen title={t('invitations.title')} subtitle={t('invitations.subtitle')}>
            <StateCard
              icon="office-building-outline"
              title={t('units.empty.all')}
              message={t('invitations.noUnitsMessage')}
              action={{ label: t('units.add'), onPress: () => router.push('/manager/units') }}
            />
          </Screen>
        )
      }
    </QueryGate>
  );
}
