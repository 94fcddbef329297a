import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Row } from '@/components/ui';
import type { Broadcast } from '@/lib/api/generated/madang.schemas';
import { useRetryBroadcast } from '@/lib/hooks/use-broadcasts';

import { broadcastStates, getBroadcastState } from './broadcast-state';

/** The live status of a broadcast, for managers. */
export function DeliveryCard({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { t } = useTranslation();
  const retry = useRetryBroadcast();
  const state = getBroadcastState(broadcast);
  return (
    <Card flush className="px-4">
      <View aria-live="polite">
        <Row
          {...broadcastStates[state]}
          title={t(`broadcasts.states.${state}.label`)}
          subtitle={t(`broadcasts.states.${state}.description`)}
        />
      </View>
      {broadcast.status === 'failed' && (
        <Button
          icon="refresh"
          label={t('broadcasts.retry')}
          loading={retry.isPending}
          onPress={() => retry.mutate(broadcast.id)}
          className="mb-4"
        />
      )}
    </Card>
  );
}
