import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconChip, Text } from '@/components/ui';
import { useBroadcastPreview } from '@/lib/hooks/use-broadcasts';
import { broadcastTextSchema } from '@/lib/validations/broadcast';

import { AudioPlayer } from './AudioPlayer';

/** The notification as residents will see it, and the voice reading the form's current text. */
export function BroadcastPreview(): ReactElement {
  const { t } = useTranslation();
  const { trigger } = useFormContext();
  const typedText: string = useWatch({ name: 'text' });
  const text = broadcastTextSchema.safeParse(typedText).data;
  const preview = useBroadcastPreview();
  return (
    <Card title={t('broadcasts.preview.title')}>
      <View className="flex-row gap-3 rounded-control bg-surfaceMuted p-3">
        <IconChip icon="volume-high" />
        <View className="flex-1">
          <Text strong variant="secondary" color="text">
            {t('broadcasts.itemTitle')}
          </Text>
          <Text variant="secondary" numberOfLines={typedText.trim() ? 2 : undefined}>
            {typedText.trim() || t('broadcasts.preview.placeholder')}
          </Text>
        </View>
      </View>
      {preview.data && preview.variables === text ? (
        <AudioPlayer playsOnLoad url={preview.data.audioUrl} />
      ) : (
        <Button
          variant="soft"
          icon="play"
          label={t('broadcasts.preview.listen')}
          loading={preview.isPending}
          onPress={() => (text ? preview.mutate(text) : void trigger('text', { shouldFocus: true }))}
        />
      )}
    </Card>
  );
}
