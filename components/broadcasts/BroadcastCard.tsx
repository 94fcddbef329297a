import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, Row, Text } from '@/components/ui';
import type { Broadcast } from '@/lib/api/generated/madang.schemas';
import { useAudienceLabel } from '@/lib/hooks/use-audience-label';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { broadcastStates, getBroadcastState } from './broadcast-state';

export function BroadcastCard({
  broadcast,
  showsStatus,
}: {
  broadcast: Broadcast;
  showsStatus: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getAudienceLabel = useAudienceLabel();
  const state = getBroadcastState(broadcast);
  const { icon, tone } = broadcastStates[state];
  return (
    <Card onPress={() => router.push(`/broadcasts/${broadcast.id}`)}>
      <View className="-my-3">
        <Row
          {...(showsStatus && state !== 'sent' ? { icon, tone } : { icon: 'volume-high' })}
          title={formatter.formatDateTime(broadcast.sendAt)}
          subtitle={getAudienceLabel(broadcast.buildings)}
          trailing={
            showsStatus ? (
              <Badge tone={tone} label={t(`broadcasts.states.${state}.label`)} />
            ) : (
              <Icon name="chevron-right" color="textSecondary" />
            )
          }
        />
      </View>
      <Text numberOfLines={3}>{broadcast.text}</Text>
    </Card>
  );
}
