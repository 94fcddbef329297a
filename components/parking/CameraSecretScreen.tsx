import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Card, Screen, Text } from '@/components/ui';
import { buildApiUrl } from '@/lib/api/client';
import { copyText } from '@/lib/utils/clipboard';

function CopyCard({ title, value, copyLabel }: { title: string; value: string; copyLabel: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      <Text selectable tabular variant="secondary" color="text" className="rounded-control bg-surfaceMuted p-3">
        {value}
      </Text>
      <Button
        variant="soft"
        icon="content-copy"
        label={copyLabel}
        onPress={() => copyText(value, t('parkingStaff.cameras.copied'))}
      />
    </Card>
  );
}

export function CameraSecretScreen({ secret, onClose }: { secret: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('parkingStaff.cameras.secretTitle')}
      subtitle={t('parkingStaff.cameras.secretSubtitle')}
      onBack={onClose}
      footer={<Button label={t('parkingStaff.cameras.done')} onPress={onClose} />}
    >
      <Callout tone="warning" icon="key-outline" message={t('parkingStaff.cameras.secretWarning')} />
      <CopyCard
        title={t('parkingStaff.cameras.secret')}
        value={secret}
        copyLabel={t('parkingStaff.cameras.copySecret')}
      />
      <CopyCard
        title={t('parkingStaff.cameras.address')}
        value={buildApiUrl('/gate-events')}
        copyLabel={t('parkingStaff.cameras.copyAddress')}
      />
    </Screen>
  );
}
