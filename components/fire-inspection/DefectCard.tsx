import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentGallery } from '@/components/media';
import { Button, Card, IconChip, Text, useDialogs } from '@/components/ui';
import type { FireAnswer, UnitAddress } from '@/lib/api/generated/madang.schemas';
import { useRequestFireRepair } from '@/lib/hooks/use-fire-inspections';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { itemIcons } from './checklist';

/** `unit` is given on the manager's list. */
export function DefectCard({ answer, unit }: { answer: FireAnswer; unit?: UnitAddress }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const repair = useRequestFireRepair();

  async function confirmRepair(): Promise<void> {
    const options = {
      title: t('fireInspection.repairTitle'),
      message: t('fireInspection.repairMessage'),
      confirmLabel: t('fireInspection.requestRepair'),
    };
    if (await confirmAction(options)) repair.mutate(answer.id);
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconChip icon={itemIcons[answer.item]} tone="danger" />
        <View className="flex-1">
          <Text strong>{t(`fireInspection.items.${answer.item}.name`)}</Text>
          {unit && (
            <Text variant="caption">{`${formatter.formatUnit(unit)} · ${formatter.formatAge(answer.submittedAt)}`}</Text>
          )}
        </View>
      </View>
      <Text selectable>{answer.note}</Text>
      <AttachmentGallery urls={answer.photoUrls} />
      {answer.complaintId ? (
        <Button
          variant="neutral"
          label={t('fireInspection.viewRepair')}
          onPress={() => router.push(`/complaints/${answer.complaintId}`)}
        />
      ) : (
        <Button
          variant="soft"
          icon="wrench-outline"
          label={t('fireInspection.requestRepair')}
          loading={repair.isPending}
          onPress={confirmRepair}
        />
      )}
    </Card>
  );
}
