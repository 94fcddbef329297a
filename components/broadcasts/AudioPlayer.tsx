import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, IconButton, ProgressBar, Text, Touchable } from '@/components/ui';
import { formatElapsedTime } from '@/lib/utils/duration';

import { useAudioPlayback } from './use-audio-playback';

const REWIND_SECONDS = 5;

/** `playsOnLoad` is for audio that the user has just asked to hear. */
type Props = { url: string; playsOnLoad?: boolean };

function PlayerControls({ url, playsOnLoad = false, onRetry }: Props & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, position, duration, hasFailed, togglePlayback, seekTo } = useAudioPlayback(url, playsOnLoad);
  if (hasFailed) {
    return (
      <View className="min-h-14 flex-row items-center gap-3">
        <Text role="alert" variant="secondary" className="flex-1">
          {t('broadcasts.player.failed')}
        </Text>
        <Button variant="soft" label={t('common.retry')} onPress={onRetry} />
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        aria-label={t(isPlaying ? 'broadcasts.player.pause' : 'broadcasts.player.play')}
        disabled={duration === 0}
        onPress={togglePlayback}
        className="h-14 w-14 items-center justify-center rounded-full bg-primary"
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={30} color="onAccent" />
      </Touchable>
      <View className="flex-1 gap-1 pt-3">
        <ProgressBar value={position} max={duration} label={t('broadcasts.player.position')} />
        <View className="flex-row justify-between">
          <Text tabular variant="caption">
            {formatElapsedTime(position)}
          </Text>
          <Text tabular variant="caption">
            {duration > 0 ? formatElapsedTime(duration) : t('common.loading')}
          </Text>
        </View>
      </View>
      <IconButton
        plain
        icon="rewind-5"
        label={t('broadcasts.player.rewind')}
        disabled={position === 0}
        onPress={() => seekTo(Math.max(0, position - REWIND_SECONDS))}
      />
    </View>
  );
}

export function AudioPlayer(props: Props): ReactElement {
  const [retryCount, setRetryCount] = useState(0);
  return <PlayerControls key={`${props.url} ${retryCount}`} {...props} onRetry={() => setRetryCount(retryCount + 1)} />;
}
