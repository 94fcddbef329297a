import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, RowGroup } from '@/components/ui';
import { usePermission } from '@/lib/hooks/use-permission';

/** Offers system notifications until they are allowed. */
export function PermissionPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { status, request } = usePermission('notifications');
  if (status === undefined || status === 'granted') return null;
  return (
    <RowGroup>
      <Row
        icon="bell-off-outline"
        tone="warning"
        title={t('notifications.permissionTitle')}
        subtitle={t('notifications.permissionMessage')}
        trailing={
          <Button
            variant="link"
            label={t(status === 'denied' ? 'common.openSettings' : 'notifications.turnOn')}
            onPress={request}
          />
        }
      />
    </RowGroup>
  );
}
