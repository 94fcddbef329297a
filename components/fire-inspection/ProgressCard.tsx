import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ProgressBar, StatStrip, Text, useDialogs } from '@/components/ui';
import type { FireInspectionProgress } from '@/lib/api/generated/madang.schemas';
import { useRemindUninspectedUnits } from '@/lib/hooks/use-fire-inspections';
import { useFormatter } from '@/lib/hooks/use-formatter';

export function ProgressCard({ progress }: { progress: FireInspectionProgress }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const reminder = useRemindUninspectedUnits();
  const { inspection, unitCount, completedCount, defectCount } = progress;
  const canRemind = completedCount < unitCount && inspection.dueDate >= formatter.getToday();
  // Rounded down, so that 100% means that no household remains.
  const percent = Math.floor((completedCount / Math.max(unitCount, 1)) * 1000) / 10;

  async function confirmReminder(): Promise<void> {
    const options = {
      title: t('fireInspection.manager.remind'),
      message: t('fireInspection.manager.remindMessage'),
      confirmLabel: t('fireInspection.manager.remindConfirm'),
    };
    if (await confirmAction(options)) reminder.mutate(inspection.id);
  }

  return (
    <Card flush>
      <View className="gap-3 p-4">
        <View>
          <Text variant="secondary">{t('fireInspection.manager.progress')}</Text>
          <Text tabular variant="figure">{`${percent.toFixed(1)}%`}</Text>
        </View>
        <ProgressBar value={completedCount} max={unitCount} label={t('fireInspection.manager.progress')} />
        {canRemind && (
          <Button
            variant="soft"
            icon="bell-outline"
            label={t('fireInspection.manager.remind')}
            loading={reminder.isPending}
            onPress={confirmReminder}
          />
        )}
      </View>
      <StatStrip
        stats={[
          { label: t('fireInspection.manager.completed'), value: formatter.formatNumber(completedCount) },
          { label: t('fireInspection.manager.remaining'), value: formatter.formatNumber(unitCount - completedCount) },
          { label: t('fireInspection.manager.defects'), value: formatter.formatNumber(defectCount) },
        ]}
      />
    </Card>
  );
}
