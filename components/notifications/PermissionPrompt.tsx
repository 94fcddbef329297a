import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, RowGroup } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import { usePermission } from '@/lib/hooks/use-permission';

/** Offers system notifications until they are allowed. `message` says what the user misses without them. */
export function PermissionPrompt({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  const { status, request } = usePermission('notifications');
  if (status === undefined || status === 'granted') return null;
  return (
    <RowGroup>
      <Row
        icon="bell-off-outline"
        tone="warning"
        title={t('notifications.permissionTitle')}
        subtitle={message ?? t('notifications.permissionMessage')}
        trailing={
          <Button
            variant="link"
            label={t(status === 'denied' ? 'common.openSettings' : 'notifications.turnOn')}
            onPress={() => void (status === 'denied' ? openSettings() : request())}
          />
        }
      />
    </RowGroup>
  );
}
