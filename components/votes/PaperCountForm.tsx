import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, NumberField, useSchemaForm } from '@/components/form';
import { Callout, Card } from '@/components/ui';
import type { Vote } from '@/lib/api/generated/madang.schemas';
import { useSendPaperCount } from '@/lib/hooks/use-votes';
import { navigateBack } from '@/lib/utils/navigation';
import { paperCountSchema } from '@/lib/validations/vote';

/** The first count of the paper ballots or, with `?mode=confirm`, a second manager's independent one. */
export function PaperCountForm({ vote }: { vote: Vote }): ReactElement {
  const { t } = useTranslation();
  const isConfirmation = useLocalSearchParams<{ mode?: string }>().mode === 'confirm';
  const submission = useSendPaperCount(vote.id, isConfirmation);
  const form = useSchemaForm(paperCountSchema, { counts: vote.options.map(() => undefined), invalidCount: 0 });
  const { counts = [], invalidCount } = useWatch({ control: form.control });
  const total = [...counts, invalidCount].reduce<number>((sum, count) => sum + (count ?? 0), 0);
  const firstCounter = isConfirmation ? vote.pendingPaperCount?.countedBy : undefined;
  return (
    <FormScreen
      form={form}
      title={t(isConfirmation ? 'votes.count.confirm' : 'votes.count.enter')}
      subtitle={vote.title}
      summary={t('votes.count.progress', { total, expected: vote.paperBallotCount })}
      submitLabel={t('votes.count.submit')}
      onSubmit={(values) => submission.mutateAsync(values).then(navigateBack)}
    >
      <Callout
        message={
          firstCounter
            ? t('votes.count.confirmHint', { name: firstCounter })
            : t('votes.count.enterHint', { count: vote.paperBallotCount })
        }
      />
      <Card>
        {vote.options.map((option, index) => (
          <NumberField key={option} name={`counts.${index}`} label={option} />
        ))}
        <NumberField name="invalidCount" label={t('votes.invalid')} />
      </Card>
      <Callout tone="warning" icon="alert-outline" message={t('votes.count.submitMessage')} />
    </FormScreen>
  );
}
