import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import type { Call } from '@/lib/api/generated/madang.schemas';

import { useCallPeer } from './use-call-peer';

type Props = PropsWithChildren<{
  call: Call;
  status: ReactNode;
  /** Replaces the other party's icon. */
  video?: ReactNode;
  /** The user's own video, in a corner. */
  preview?: ReactNode;
}>;

/** Every call screen: the other party and the status above a stage, and `children` in the control panel. */
export function CallLayout({ call, status, video, preview, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const peer = useCallPeer(call);
  return (
    <ScrollView bounces={false} contentContainerClassName="grow">
      <View className="items-center gap-1 px-6 pb-4" style={{ paddingTop: insets.top + (video ? 16 : 64) }}>
        <Text role="heading" variant={video ? 'title' : 'figure'} className="text-center">
          {peer.name}
        </Text>
        {status}
      </View>
      <View className="min-h-56 grow items-center justify-center">
        {video || (
          <View className="rounded-full border border-border p-4">
            <View className="h-32 w-32 items-center justify-center rounded-full bg-primarySoft">
              <Icon name={peer.icon} size={60} color="primary" />
            </View>
          </View>
        )}
        {preview && (
          <View className="absolute bottom-4 right-4 h-32 w-24 overflow-hidden rounded-card border border-border bg-surfaceMuted">
            {preview}
          </View>
        )}
      </View>
      <View className="gap-4 rounded-t-3xl bg-surface px-4 pt-5" style={{ paddingBottom: insets.bottom + 20 }}>
        {children}
      </View>
    </ScrollView>
  );
}
