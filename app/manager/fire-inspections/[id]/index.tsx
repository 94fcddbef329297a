import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DefectCard } from '@/components/fire-inspection/DefectCard';
import { ProgressCard } from '@/components/fire-inspection/ProgressCard';
import { Badge, IconButton, ListScreen, QueryGate, Row, SegmentedControl } from '@/components/ui';
import type { FireInspectionProgress } from '@/lib/api/generated/madang.schemas';
import {
  useExportUninspectedUnits,
  useFireDefects,
  useFireInspectionProgress,
  useUninspectedUnits,
} from '@/lib/hooks/use-fire-inspections';
import { useFormatter } from '@/lib/hooks/use-formatter';

const views = ['remaining', 'defects'] as const;

function PeriodScreen({ progress }: { progress: FireInspectionProgress }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id, title, dueDate } = progress.inspection;
  const [view, setView] = useState<(typeof views)[number]>('remaining');
  const remaining = useUninspectedUnits(id);
  const defects = useFireDefects(id);
  const workbook = useExportUninspectedUnits();
  const frame = {
    title,
    subtitle: t('shop.until', { date: formatter.formatDate(dueDate) }),
    actions: (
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
    ),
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
        query={defects}
        renderItem={({ answer, unit }) => <DefectCard key={answer.id} answer={answer} unit={unit} />}
        empty={{ icon: 'shield-check-outline', tone: 'success', title: t('fireInspection.manager.noDefects') }}
      />
    );
  }
  return (
    <ListScreen
      {...frame}
      query={remaining}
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

export default function FireInspectionPeriodRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useFireInspectionProgress(id)}>{(progress) => <PeriodScreen progress={progress} />}</QueryGate>
  );
}
