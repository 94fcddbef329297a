import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Card, Screen, Text } from '@/components/ui';
import { httpClient } from '@/lib/api/client';
import { showBanner } from '@/lib/utils/banner';

function CopyCard({ title, value, copyLabel }: { title: string; value: string; copyLabel: string }): ReactElement {
  const { t } = useTranslation();
  async function copyValue(): Promise<void> {
    if (await setStringAsync(value)) showBanner('success', t('parking.cameras.copied'));
  }
  return (
    <Card title={title}>
      <Text selectable tabular variant="secondary" color="text" className="rounded-control bg-surfaceMuted p-3">
        {value}
      </Text>
      <Button variant="soft" icon="content-copy" label={copyLabel} onPress={copyValue} />
    </Card>
  );
}

export function CameraSecretScreen({ secret, onClose }: { secret: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('parking.cameras.secretTitle')}
      subtitle={t('parking.cameras.secretSubtitle')}
      onBack={onClose}
      footer={<Button label={t('parking.cameras.done')} onPress={onClose} />}
    >
      <Callout tone="warning" icon="key-outline" message={t('parking.cameras.secretWarning')} />
      <CopyCard title={t('parking.cameras.secret')} value={secret} copyLabel={t('parking.cameras.copySecret')} />
      <CopyCard
        title={t('parking.cameras.address')}
        value={httpClient.getUri({ url: '/gate-events' })}
        copyLabel={t('parking.cameras.copyAddress')}
      />
    </Screen>
  );
}
