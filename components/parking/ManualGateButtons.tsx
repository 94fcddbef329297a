import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, useDialogs } from '@/components/ui';
import { GateDirection } from '@/lib/api/generated/madang.schemas';
import { useRecordGateEvent } from '@/lib/hooks/use-gates';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { formatPlate } from '@/lib/utils/parking';

import { directionAppearances } from './appearance';

export function ManualGateButtons({ plate, onRecorded }: { plate: string; onRecorded?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const record = useRecordGateEvent();
  const isLargeText = useLargeText();

  async function confirmRecord(direction: GateDirection): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`parking.records.confirm.${direction}`, { plate: formatPlate(plate) }),
      message: t('parking.records.confirmMessage'),
      confirmLabel: t('parking.records.confirmLabel'),
    });
    if (isConfirmed) record.mutate({ plate, direction }, { onSuccess: onRecorded });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.values(GateDirection).map((direction) => (
        <Button
          key={direction}
          variant="soft"
          icon={directionAppearances[direction].icon}
          label={t(`parking.records.record.${direction}`)}
          loading={record.isPending && record.variables.direction === direction}
          onPress={() => confirmRecord(direction)}
          className={isLargeText ? 'basis-full' : 'flex-1'}
        />
      ))}
    </View>
  );
}
