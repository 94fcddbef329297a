import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, RowGroup, Screen, Section, useDialogs } from '@/components/ui';
import type { FeeMonth, FeeRevision } from '@/lib/api/generated/madang.schemas';
import { useWithdrawFeeMonth } from '@/lib/hooks/use-fee-imports';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { navigateBack } from '@/lib/utils/navigation';
import { FEE_REASON_MAX_LENGTH } from '@/lib/validations/fees';

import { GrandTotalCard } from './GrandTotalCard';

function RevisionRow({ revision }: { revision: FeeRevision }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isFirst = revision.number === 1;
  const counts = {
    added: formatter.formatNumber(revision.addedCount),
    corrected: formatter.formatNumber(revision.correctedCount),
  };
  const details = [
    formatter.formatDateTime(revision.publishedAt),
    revision.fileName,
    !isFirst && t('feeImports.revisionCounts', counts),
    revision.reason,
  ];
  return (
    <Row
      icon={isFirst ? 'check-circle-outline' : 'pencil-outline'}
      tone={isFirst ? 'success' : 'info'}
      title={isFirst ? t('feeImports.firstRevision') : t('feeImports.revision', { number: revision.number - 1 })}
      subtitle={details.filter(Boolean).join('\n')}
    />
  );
}

type Props = { feeMonth: FeeMonth; onRefresh: () => Promise<unknown> };

export function PublishedMonth({ feeMonth, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { promptText } = useDialogs();
  const withdrawal = useWithdrawFeeMonth();
  const { month, totalAmount, householdCount, revisions } = feeMonth;
  const dueDate = revisions[0]?.dueDate;
  const stats = [
    { label: t('feeImports.average'), value: formatter.formatAmount(Math.round(totalAmount / householdCount)) },
  ];

  async function confirmWithdrawal(): Promise<void> {
    const isWithdrawn = await promptText({
      title: t('feeImports.withdrawTitle', { month: formatter.formatMonth(month) }),
      message: t('feeImports.withdrawMessage'),
      inputLabel: t('feeImports.withdrawReason'),
      maxLength: FEE_REASON_MAX_LENGTH,
      confirmLabel: t('feeImports.withdrawConfirm'),
      destructive: true,
      onSubmit: (reason) => withdrawal.mutateAsync({ month, reason }),
    });
    if (isWithdrawn) navigateBack();
  }

  return (
    <Screen
      title={t('fees.monthTitle', { month: formatter.formatMonth(month) })}
      onRefresh={onRefresh}
      footer={
        <Button
          label={t('feeImports.revise')}
          onPress={() => router.push({ pathname: '/manager/fees/upload', params: { month, dueDate } })}
        />
      }
    >
      <GrandTotalCard totalAmount={totalAmount} householdCount={householdCount} dueDate={dueDate} stats={stats} />
      <Section title={t('feeImports.history')}>
        <RowGroup>
          {revisions.map((revision) => (
            <RevisionRow key={revision.number} revision={revision} />
          ))}
        </RowGroup>
      </Section>
      <Button variant="danger" label={t('feeImports.withdraw')} onPress={confirmWithdrawal} />
    </Screen>
  );
}
