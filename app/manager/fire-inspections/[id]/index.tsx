import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DefectCard } from '@/components/fire-inspection/DefectCard';
import { ProgressCard } from '@/components/fire-inspection/ProgressCard';
import { Badge, IconButton, ListScreen, QueryState, Row, Screen, SegmentedControl } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/error';
import {
  useExportUninspectedUnits,
  useFireDefects,
  useFireInspectionProgress,
  useUninspectedUnits,
} from '@/lib/hooks/use-fire-inspections';
import { useFormatter } from '@/lib/hooks/use-formatter';

const views = ['remaining', 'defects'] as const;

function PeriodActions({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const workbook = useExportUninspectedUnits();
  return (
    <>
      <IconButton
        icon="tray-arrow-down"
        label={t('fireInspection.manager.export')}
        disabled={workbook.isPending}
        onPress={() => workbook.mutate(id)}
      />
      <IconButton
        icon="pencil-outline"
        label={t('fireInspection.manager.edit')}
        onPress={() => router.push(`/manager/fire-inspections/${id}/edit`)}
      />
    </>
  );
}

export default function FireInspectionPeriodRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [view, setView] = useState<(typeof views)[number]>('remaining');
  const query = useFireInspectionProgress(id);
  const remaining = useUninspectedUnits(id);
  const defects = useFireDefects(id, view === 'defects');
  const refetch = (): Promise<unknown> =>
    Promise.all([query.refetch(), (view === 'defects' ? defects : remaining).refetch()]);
  const progress = query.data;

  if (!progress || hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title={t('fireInspection.title')}>
        <QueryState query={{ ...query, refetch }}>{() => null}</QueryState>
      </Screen>
    );
  }

  const frame = {
    title: progress.inspection.title,
    subtitle: t('fireInspection.dueOn', { date: formatter.formatDate(progress.inspection.dueDate) }),
    actions: <PeriodActions id={id} />,
    header: (
      <>
        <ProgressCard progress={progress} />
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`fireInspection.manager.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </>
    ),
  };

  if (view === 'defects') {
    return (
      <ListScreen
        {...frame}
        layout="cards"
        query={{ ...defects, refetch }}
        renderItem={({ answer, unit }) => <DefectCard key={answer.id} answer={answer} unit={unit} />}
        empty={{ icon: 'shield-check-outline', tone: 'success', title: t('fireInspection.manager.noDefects') }}
      />
    );
  }
  return (
    <ListScreen
      {...frame}
      query={{ ...remaining, refetch }}
      renderItem={({ unit, hasMembers }) => (
        <Row
          title={formatter.formatUnit(unit)}
          trailing={
            <Badge
              tone={hasMembers ? 'primary' : 'neutral'}
              label={t(hasMembers ? 'fireInspection.manager.hasMembers' : 'fireInspection.manager.noMembers')}
            />
          }
        />
      )}
      empty={{ icon: 'check-decagram-outline', tone: 'success', title: t('fireInspection.manager.allDone') }}
    />
  );
}
