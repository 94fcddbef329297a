import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconChip, Text, Touchable } from '@/components/ui';
import type { GateEvent } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useLargeText } from '@/lib/hooks/use-large-text';

import { directionAppearances } from './appearance';
import { Plate } from './Plate';

export function GateEventRow({ event, opensCheck }: { event: GateEvent; opensCheck: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useLargeText();
  const { plate, direction, occurredAt } = event;
  const isPressable = opensCheck && plate !== '';
  const Container = isPressable ? Touchable : View;
  return (
    <Container
      {...(isPressable && { onPress: () => router.push({ pathname: '/plate-check', params: { plate } }) })}
      className={isLargeText ? 'gap-1 py-3' : 'flex-row items-center gap-3 py-3'}
    >
      {!isLargeText && <IconChip {...directionAppearances[direction]} />}
      <View className={isLargeText ? 'items-start gap-1' : 'flex-1 items-start gap-1'}>
        {plate ? (
          <Plate plate={plate} />
        ) : (
          <Text strong color="warning">
            {t('parking.records.unreadable')}
          </Text>
        )}
        <Text variant="caption">{`${t(`parking.directions.${direction}`)} · ${event.cameraName ?? t('parking.records.manual')}`}</Text>
      </View>
      <View className={isLargeText ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end'}>
        <Text strong tabular>
          {formatter.formatTime(occurredAt)}
        </Text>
        <Text variant="caption">{formatter.formatDay(formatter.getDateOf(occurredAt))}</Text>
      </View>
    </Container>
  );
}
