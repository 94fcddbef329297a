import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, IconButton, Screen } from '@/components/ui';
import { HouseholdSection } from '@/components/units/HouseholdSection';
import { formatMeasurements } from '@/components/units/measurements';
import { UnitGate } from '@/components/units/UnitGate';
import { invalidateTopics } from '@/lib/api/query-client';
import { useFormatter } from '@/lib/hooks/use-formatter';

export default function UnitRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <UnitGate title={t('units.title')}>
      {(unit) => (
        <Screen
          title={formatter.formatUnit(unit)}
          subtitle={formatMeasurements(t, unit)}
          actions={
            <IconButton
              icon="pencil-outline"
              label={t('units.editTitle')}
              onPress={() => router.push(`/manager/units/${unit.id}/edit`)}
            />
          }
          onRefresh={() => invalidateTopics(['members'])}
        >
          {unit.active ? (
            unit.households.map((household) => (
              <HouseholdSection key={household.id} unit={unit} household={household} />
            ))
          ) : (
            <Callout tone="warning" message={t('units.inactiveMessage')} />
          )}
        </Screen>
      )}
    </UnitGate>
  );
}
