import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import { useDialogs } from './DialogProvider';

type Props = {
  /** Names the consequence. */
  message: string;
  plain?: boolean;
  onConfirm: () => void;
};

/** A delete button that asks first. */
export function RemovalButton({ message, plain, onConfirm }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();

  async function confirmRemoval(): Promise<void> {
    if (
      await confirmAction({ title: t('removal.title'), message, confirmLabel: t('common.delete'), destructive: true })
    )
      onConfirm();
  }

  return <IconButton plain={plain} icon="trash-can-outline" label={t('common.delete')} onPress={confirmRemoval} />;
}
