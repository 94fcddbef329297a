import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, useSchemaForm } from '@/components/form';
import { useAttachmentUpload } from '@/components/media';
import type { FireAnswer, FireAnswerInput, FireInspection } from '@/lib/api/generated/madang.schemas';
import { useSubmitFireReport } from '@/lib/hooks/use-fire-inspections';
import { navigateBack } from '@/lib/utils/navigation';
import { fireReportSchema, type FireReportValues } from '@/lib/validations/fire-inspection';

import { checklistItems } from './checklist';
import { ChecklistItemCard } from './ChecklistItemCard';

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
        <ChecklistItemCard key={item} item={item} />
      ))}
    </FormScreen>
  );
}
