import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text, useDialogs } from '@/components/ui';
import type { FeeImport } from '@/lib/api/generated/madang.schemas';
import { usePublishFeeImport } from '@/lib/hooks/use-fee-imports';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { FEE_REASON_MAX_LENGTH } from '@/lib/validations/fees';

export function ImportFooter({ preview }: { preview: FeeImport }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction, promptText } = useDialogs();
  const publication = usePublishFeeImport(preview);
  const { month, dueDate, householdCount, totalAmount, errorCount } = preview;
  const canPublish = errorCount === 0 && preview.addedCount + preview.correctedCount > 0;

  function returnToMonths(): void {
    router.dismissTo('/manager/fees');
  }

  async function confirmPublication(): Promise<void> {
    const options = {
      title: t('feeImports.publishTitle', { month: formatter.formatMonth(month) }),
      message: t('feeImports.publishSummary', {
        households: t('feeImports.householdCount', {
          count: householdCount,
          total: formatter.formatNumber(householdCount),
        }),
        amount: formatter.formatAmount(totalAmount),
        date: formatter.formatDate(dueDate, 'full'),
      }),
      confirmLabel: t('feeImports.publish'),
    };
    if (preview.revisionNumber === 1) {
      if (await confirmAction(options)) publication.mutate(undefined, { onSuccess: returnToMonths });
      return;
    }
    const prompt = {
      inputLabel: t('feeImports.revisionReason'),
      maxLength: FEE_REASON_MAX_LENGTH,
      onSubmit: publication.mutateAsync,
    };
    if (await promptText({ ...options, ...prompt })) returnToMonths();
  }

  function getHint(): string {
    if (errorCount > 0) return t('feeImports.blocked', { count: errorCount });
    if (!canPublish) return t('feeImports.errors.fee_no_changes');
    if (preview.highestMonth) return t('feeImports.willNotify');
    return t(preview.notifies ? 'feeImports.willNotifyCorrected' : 'feeImports.willNotNotify');
  }

  return (
    <>
      <Text variant="caption" className="text-center">
        {getHint()}
      </Text>
      {canPublish ? (
        <Button label={t('feeImports.publish')} loading={publication.isPending} onPress={confirmPublication} />
      ) : (
        <Button
          label={t('feeImports.uploadAgain')}
          onPress={() => router.dismissTo({ pathname: '/manager/fees/upload', params: { month, dueDate } })}
        />
      )}
    </>
  );
}
