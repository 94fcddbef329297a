import type { ReactElement } from 'react';
import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Callout, type IconName } from '@/components/ui';
import type { BannerTone } from '@/lib/utils/banner';

const icons: Record<BannerTone, IconName> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'bell-outline',
};

function Banner({ message }: MessageComponentProps): ReactElement {
  const tone = message.type as BannerTone;
  return (
    <View
      role="alert"
      className="mx-4 rounded-control"
      style={{ marginTop: useSafeAreaInsets().top + 12, boxShadow: '0 4px 16px #0003' }}
    >
      <Callout tone={tone} icon={icons[tone]} message={message.message} />
    </View>
  );
}

/** Draws the messages of `showBanner`. */
export function BannerHost(): ReactElement {
  return <FlashMessage position="top" MessageComponent={Banner} />;
}
