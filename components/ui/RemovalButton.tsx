import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import { useDialogs } from './DialogProvider';

type Props = {
  /** Names the subject. The default is a general question. */
  title?: string;
  /** Names the consequence. */
  message: string;
  plain?: boolean;
  disabled?: boolean;
  onConfirm: () => void;
};

/** A delete button that asks first. */
export function RemovalButton({ title, message, plain, disabled, onConfirm }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();

  async function confirmRemoval(): Promise<void> {
    if (
      await confirmAction({
        title: title ?? t('removal.title'),
        message,
        confirmLabel: t('common.delete'),
        destructive: true,
      })
    )
      onConfirm();
  }

  return (
    <IconButton
      plain={plain}
      disabled={disabled}
      icon="trash-can-outline"
      label={t('common.delete')}
      onPress={confirmRemoval}
    />
  );
}
