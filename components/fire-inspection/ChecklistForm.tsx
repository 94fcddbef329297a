import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipsField, FormScreen, TextField, useSchemaForm } from '@/components/form';
import { AttachmentsField, useAttachmentUpload } from '@/components/media';
import { Card, IconChip } from '@/components/ui';
import {
  type FireAnswer,
  type FireAnswerInput,
  type FireChecklistItem,
  FireCheckResult,
  type FireInspection,
} from '@/lib/api/generated/madang.schemas';
import { useSubmitFireReport } from '@/lib/hooks/use-fire-inspections';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { navigateBack } from '@/lib/utils/navigation';
import { fireReportSchema, type FireReportValues } from '@/lib/validations/fire-inspection';

import { checklistItems, itemIcons, resultTones } from './checklist';

function ItemCard({ item, result }: { item: FireChecklistItem; result?: FireCheckResult }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const name = t(`fireInspection.items.${item}.name`);
  const results = Object.values(FireCheckResult).map((value) => ({
    value,
    label: t(`fireInspection.results.${value}`),
  }));
  return (
    <Card>
      <View className="flex-row gap-3">
        {!isLargeText && <IconChip icon={itemIcons[item]} tone={result ? resultTones[result] : 'neutral'} />}
        <View className="flex-1">
          <ChipsField
            name={`${item}.result`}
            label={name}
            hint={t(`fireInspection.items.${item}.hint`)}
            options={results}
          />
        </View>
      </View>
      {result === 'defect' && (
        <>
          <TextField name={`${item}.note`} label={t('fireInspection.note')} maxLength={500} />
          <AttachmentsField name={`${item}.photos`} label={t('fireInspection.photos')} />
        </>
      )}
    </Card>
  );
}

export function ChecklistForm({
  inspection,
  answers,
}: {
  inspection: FireInspection;
  answers: FireAnswer[];
}): ReactElement {
  const { t } = useTranslation();
  const submission = useSubmitFireReport(inspection.id);
  const { uploadAttachments } = useAttachmentUpload();
  const defaultEntries = checklistItems.map((item) => {
    const answer = answers.find((candidate) => candidate.item === item);
    return [item, { result: answer?.result, note: answer?.note ?? '', photos: answer?.photoUrls ?? [] }] as const;
  });
  const form = useSchemaForm(fireReportSchema, Object.fromEntries(defaultEntries));
  const values = useWatch({ control: form.control });
  const answeredCount = checklistItems.filter((item) => values[item]?.result).length;

  async function submitReport(report: FireReportValues): Promise<void> {
    const inputs: FireAnswerInput[] = [];
    for (const item of checklistItems) {
      const { result, note, photos } = report[item];
      inputs.push(
        result === 'defect'
          ? { item, result, note, photoUrls: await uploadAttachments(photos) }
          : { item, result, note: '', photoUrls: [] },
      );
    }
    await submission.mutateAsync(inputs);
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={inspection.title}
      summary={t('fireInspection.answeredCount', { answered: answeredCount, total: checklistItems.length })}
      submitLabel={t('fireInspection.submit')}
      onSubmit={submitReport}
    >
      {checklistItems.map((item) => (
        <ItemCard key={item} item={item} result={values[item]?.result} />
      ))}
    </FormScreen>
  );
}
