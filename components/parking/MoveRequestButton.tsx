import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, useDialogs } from '@/components/ui';
import { useRequestCarMove } from '@/lib/hooks/use-gates';

export function MoveRequestButton({ plate }: { plate: string }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const request = useRequestCarMove();

  async function confirmRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('parking.check.moveTitle'),
      message: t('parking.check.moveMessage'),
      confirmLabel: t('parking.check.moveConfirm'),
    });
    if (isConfirmed) request.mutate({ plate });
  }

  if (request.isSuccess) return <Callout tone="success" icon="check" message={t('parking.check.moveDone')} />;
  return (
    <Button
      variant="soft"
      icon="bell-ring-outline"
      label={t('parking.check.move')}
      loading={request.isPending}
      onPress={confirmRequest}
    />
  );
}
