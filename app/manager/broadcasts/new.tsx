import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BroadcastPreview } from '@/components/broadcasts/BroadcastPreview';
import { BuildingsField, FormScreen, TextField, useSchemaForm } from '@/components/form';
import { ScheduleField } from '@/components/form/ScheduleField';
import { Card, RowGroup, useDialogs } from '@/components/ui';
import type { BroadcastInput } from '@/lib/api/generated/madang.schemas';
import { useAudienceLabel } from '@/lib/hooks/use-audience-label';
import { useCreateBroadcast } from '@/lib/hooks/use-broadcasts';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { broadcastSchema, countCharacters, MAX_BROADCAST_LENGTH } from '@/lib/validations/broadcast';
import { buildSchedule, createScheduleSchema } from '@/lib/validations/schedule';

export default function NewBroadcastRoute(): ReactElement {
  const { t } = useTranslation();
  const { text: reusedText = '' } = useLocalSearchParams<{ text?: string }>();
  const formatter = useFormatter();
  const getAudienceLabel = useAudienceLabel();
  const { confirmAction } = useDialogs();
  const [id] = useState(randomUUID);
  const creation = useCreateBroadcast();
  const form = useSchemaForm(broadcastSchema.extend({ schedule: createScheduleSchema(formatter) }), {
    text: reusedText,
    buildings: [],
    schedule: buildSchedule(formatter),
  });
  const [text, buildings, isScheduled] = useWatch({
    control: form.control,
    name: ['text', 'buildings', 'schedule.enabled'],
  });
  const summary = t('notices.notifySummary', { audience: getAudienceLabel(buildings) });

  async function submitBroadcast(input: BroadcastInput): Promise<void> {
    const confirmation = {
      title: t('broadcasts.confirmTitle'),
      message: summary,
      confirmLabel: t('broadcasts.confirm'),
    };
    // A submission with an error keeps the form's guard against losing the text.
    if (!input.sendAt && !(await confirmAction(confirmation))) return form.setError('root', { type: 'cancelled' });
    await creation.mutateAsync(input);
    router.replace(`/broadcasts/${id}`);
  }

  return (
    <FormScreen
      form={form}
      title={t('broadcasts.create')}
      summary={summary}
      submitLabel={t(isScheduled ? 'notices.schedule' : 'broadcasts.send')}
      onSubmit={({ schedule, ...values }) => submitBroadcast({ ...values, id, sendAt: schedule })}
    >
      <Card>
        <TextField
          multiline
          name="text"
          label={t('broadcasts.text')}
          placeholder={t('broadcasts.textPlaceholder')}
          hint={t('broadcasts.length', { used: countCharacters(text), limit: MAX_BROADCAST_LENGTH })}
        />
      </Card>
      <BroadcastPreview />
      <Card>
        <BuildingsField name="buildings" label={t('notices.fields.buildings')} />
      </Card>
      <RowGroup>
        <ScheduleField name="schedule" label={t('broadcasts.schedule')} hint={t('broadcasts.scheduleHint')} />
      </RowGroup>
    </FormScreen>
  );
}
