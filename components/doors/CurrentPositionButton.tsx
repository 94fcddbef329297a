import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import { usePermission } from '@/lib/hooks/use-permission';
import { showBanner } from '@/lib/utils/banner';

import { formatPosition } from './door-labels';

/** Fills the form's `position` field, for a manager who stands at the door. */
export function CurrentPositionButton(): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { location } = useAdapters();
  const permission = usePermission('location', {
    title: t('doors.form.usePosition'),
    message: t('doors.form.positionDisclosure'),
    confirmLabel: t('common.continue'),
  });
  const [isLocating, setLocating] = useState(false);

  async function fillPosition(): Promise<void> {
    if (!(await permission.request())) return;
    setLocating(true);
    const position = await location.getPosition();
    setLocating(false);
    if (position) setValue('position', formatPosition(position), { shouldDirty: true, shouldValidate: true });
    else showBanner('warning', t('doors.form.noPosition'));
  }

  return (
    <Button
      variant="soft"
      icon="crosshairs-gps"
      label={t('doors.form.usePosition')}
      loading={isLocating}
      onPress={fillPosition}
    />
  );
}
