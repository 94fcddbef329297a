import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { DarkModal } from '@/components/ui/DarkModal';

import { MediaImage } from './MediaImage';
import { ZoomView } from './ZoomView';

type Props = { urls: string[]; initialIndex: number; onClose: () => void };

export function PhotoViewer({ urls, initialIndex, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const url = urls[index];
  const lastIndex = urls.length - 1;

  function moveBy(step: number): void {
    setIndex(Math.min(lastIndex, Math.max(0, index + step)));
  }

  return (
    <DarkModal label={t('media.viewer')} onRequestClose={onClose}>
      {url && (
        <ZoomView key={url} onSwipe={moveBy}>
          <MediaImage
            url={url}
            label={t('media.photoNumber', { number: index + 1 })}
            contentFit="contain"
            className="flex-1"
          />
        </ZoomView>
      )}
      <View className="absolute left-4" style={{ top: insets.top + 12 }}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {urls.length > 1 && (
        <View
          className="absolute flex-row items-center gap-2 self-center rounded-full bg-surface px-1"
          style={{ bottom: insets.bottom + 20 }}
        >
          <IconButton
            plain
            icon="chevron-left"
            label={t('media.previous')}
            disabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <Text strong tabular aria-live="polite">{`${index + 1} / ${urls.length}`}</Text>
          <IconButton
            plain
            icon="chevron-right"
            label={t('media.next')}
            disabled={index === lastIndex}
            onPress={() => moveBy(1)}
          />
        </View>
      )}
    </DarkModal>
  );
}
