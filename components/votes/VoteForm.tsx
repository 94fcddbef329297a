import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  BuildingsField,
  DateField,
  FieldRow,
  FormScreen,
  OptionField,
  SelectField,
  TextField,
  TimeField,
  useSchemaForm,
} from '@/components/form';
import { AttachmentsField, useAttachmentUpload } from '@/components/media';
import { Card } from '@/components/ui';
import { type Vote, VoteScope, VoteThreshold } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSaveVote } from '@/lib/hooks/use-votes';
import { shiftDate } from '@/lib/utils/dates';
import type { Formatter } from '@/lib/utils/format';
import { navigateBack } from '@/lib/utils/navigation';
import { voteSchema } from '@/lib/validations/vote';

import { OptionFields } from './OptionFields';

type Values = z.output<typeof voteSchema>;

const thresholds = ['none', ...Object.values(VoteThreshold)] as const;

function buildDefaults(formatter: Formatter, vote?: Vote): Values {
  const opensAt = vote?.opensAt ?? new Date().toISOString();
  const closesAt = vote?.closesAt ?? formatter.toInstant(shiftDate(formatter.getToday(), 7), '18:00');
  return {
    title: vote?.title ?? '',
    description: vote?.description ?? '',
    attachments: vote?.attachmentUrls ?? [],
    options: (vote?.options ?? ['', '']).map((text) => ({ text })),
    scope: vote?.scope ?? 'household',
    buildings: vote?.buildings ?? [],
    threshold: vote?.threshold ?? 'none',
    opensAt: formatter.getDateOf(opensAt),
    opensTime: formatter.formatTime(opensAt),
    closesAt: formatter.getDateOf(closesAt),
    closesTime: formatter.formatTime(closesAt),
  };
}

function InstantFields({ prefix }: { prefix: 'opens' | 'closes' }): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  return (
    <FieldRow firstFlex={1.5}>
      <DateField
        name={`${prefix}At`}
        label={t(`votes.fields.${prefix}Date`)}
        minDate={today}
        maxDate={shiftDate(today, 364)}
      />
      <TimeField name={`${prefix}Time`} label={t(`votes.fields.${prefix}Time`)} />
    </FieldRow>
  );
}

/** Creates a draft, or edits `vote` before it opens. */
export function VoteForm({ vote }: { vote?: Vote }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const save = useSaveVote(vote?.id);
  const { uploadAttachments, progress } = useAttachmentUpload();
  const form = useSchemaForm(voteSchema, buildDefaults(formatter, vote));
  const needsApproval = useWatch({ control: form.control, name: 'threshold' }) === 'approvalOverHalf';

  async function saveVote({
    attachments,
    options,
    threshold,
    opensTime,
    closesTime,
    ...values
  }: Values): Promise<void> {
    const { id } = await save.mutateAsync({
      ...values,
      attachmentUrls: await uploadAttachments(attachments),
      options: options.map(({ text }) => text),
      threshold: threshold === 'none' ? undefined : threshold,
      opensAt: formatter.toInstant(values.opensAt, opensTime),
      closesAt: formatter.toInstant(values.closesAt, closesTime),
    });
    if (vote) navigateBack();
    else router.replace(`/votes/${id}`);
  }

  return (
    <FormScreen
      form={form}
      title={t(vote ? 'votes.edit' : 'votes.create')}
      summary={vote ? undefined : t('votes.draftSummary')}
      submitLabel={t(vote ? 'common.save' : 'votes.saveDraft')}
      onSubmit={saveVote}
    >
      <Card>
        <TextField name="title" label={t('votes.fields.title')} maxLength={100} />
        <TextField name="description" label={t('votes.fields.description')} multiline />
        <AttachmentsField allowsPdf name="attachments" label={t('votes.fields.attachments')} progress={progress} />
      </Card>
      <OptionFields />
      <Card>
        <OptionField
          name="scope"
          label={t('votes.fields.scope')}
          options={Object.values(VoteScope).map((value) => ({
            value,
            label: t(`votes.scopes.${value}`),
            description: t(`votes.scopeHints.${value}`),
          }))}
        />
        <BuildingsField name="buildings" label={t('votes.fields.buildings')} />
        <SelectField
          name="threshold"
          label={t('votes.fields.threshold')}
          hint={needsApproval ? t('votes.approvalHint') : undefined}
          options={thresholds.map((value) => ({
            value,
            label: t(`votes.thresholds.${value}`),
            description: t(`votes.thresholdHints.${value}`),
          }))}
        />
      </Card>
      <Card title={t('votes.fields.period')}>
        <InstantFields prefix="opens" />
        <InstantFields prefix="closes" />
      </Card>
    </FormScreen>
  );
}
