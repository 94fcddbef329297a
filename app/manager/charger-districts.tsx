import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card, QueryGate, Row, RowGroup, SkeletonForm } from '@/components/ui';
import type { ChargerDistrict } from '@/lib/api/generated/madang.schemas';
import { useChargerDistricts, useSaveChargerDistricts } from '@/lib/hooks/use-chargers';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { navigateBack } from '@/lib/utils/navigation';
import { chargerDistrictsSchema } from '@/lib/validations/neighbourhood';

function DistrictsForm({ districts }: { districts: ChargerDistrict[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const save = useSaveChargerDistricts();
  const form = useSchemaForm(chargerDistrictsSchema, { codes: districts.map(({ code }) => code).join(', ') });
  return (
    <FormScreen
      form={form}
      title={t('chargers.districts.title')}
      subtitle={t('chargers.districts.subtitle')}
      submitLabel={t('common.save')}
      onSubmit={({ codes }) => save.mutateAsync(codes).then(navigateBack)}
    >
      <Card>
        <TextField
          name="codes"
          label={t('chargers.districts.codes')}
          hint={t('chargers.districts.hint')}
          placeholder="11200, 11140"
          keyboardType="numbers-and-punctuation"
          maxLength={40}
        />
      </Card>
      {districts.length > 0 && (
        <RowGroup>
          {districts.map(({ code, stationCount, updatedAt }) => (
            <Row
              key={code}
              icon="ev-station"
              tone={stationCount > 0 ? 'success' : 'neutral'}
              title={code}
              subtitle={
                updatedAt
                  ? t('chargers.updatedAt', { time: formatter.formatDateTime(updatedAt) })
                  : t('chargers.empty.pending.title')
              }
              value={t('chargers.districts.stationCount', { count: stationCount })}
            />
          ))}
        </RowGroup>
      )}
    </FormScreen>
  );
}

export default function ChargerDistrictsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate
      query={useChargerDistricts()}
      title={t('chargers.districts.title')}
      skeleton={<SkeletonForm fieldCount={1} />}
    >
      {({ items }) => <DistrictsForm districts={items} />}
    </QueryGate>
  );
}
