import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, FilterChips, IconButton, ListScreen, Row, SearchBar, useDialogs } from '@/components/ui';
import { formatMeasurements } from '@/components/units/measurements';
import { UnitFilter, type UnitSummary } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useUnitCounts, useUnits } from '@/lib/hooks/use-units';

function UnitRow({ unit }: { unit: UnitSummary }): ReactElement {
  const { t } = useTranslation();
  const isRegistered = unit.memberNames.length > 0;
  return (
    <Row
      icon={isRegistered ? 'home-account' : 'home-outline'}
      tone={isRegistered ? 'primary' : 'neutral'}
      title={useFormatter().formatUnit(unit)}
      subtitle={isRegistered ? unit.memberNames.join(', ') : formatMeasurements(t, unit)}
      trailing={unit.active ? undefined : <Badge tone="neutral" label={t('units.filters.inactive')} />}
      onPress={() => router.push(`/manager/units/${unit.id}`)}
    />
  );
}

export default function UnitsRoute(): ReactElement {
  const { t } = useTranslation();
  const { showActions } = useDialogs();
  const [filter, setFilter] = useState<UnitFilter>('all');
  const [search, setSearch] = useState('');
  const counts = useUnitCounts().data;

  function chooseSource(): void {
    showActions({
      title: t('units.add'),
      actions: [
        {
          label: t('units.generate.title'),
          description: t('units.generate.subtitle'),
          icon: 'grid',
          onPress: () => router.push('/manager/units/generate'),
        },
        {
          label: t('units.import.title'),
          description: t('units.import.subtitle'),
          icon: 'file-table-outline',
          onPress: () => router.push('/manager/units/import'),
        },
      ],
    });
  }

  return (
    <ListScreen
      title={t('units.title')}
      subtitle={t('units.subtitle')}
      actions={<IconButton icon="plus" label={t('units.add')} onPress={chooseSource} />}
      header={
        <>
          <SearchBar placeholder={t('units.searchPlaceholder')} onSearch={setSearch} />
          <FilterChips
            value={filter}
            onChange={setFilter}
            options={Object.values(UnitFilter).map((value) => ({
              value,
              label: t(`units.filters.${value}`),
              count: counts?.[value],
            }))}
          />
        </>
      }
      query={useUnits(filter, search)}
      renderItem={(unit) => <UnitRow unit={unit} />}
      search={search}
      empty={{
        icon: 'office-building-outline',
        title: t(`units.empty.${filter}`),
        action: counts?.all === 0 ? { label: t('units.add'), onPress: chooseSource } : undefined,
      }}
    />
  );
}
