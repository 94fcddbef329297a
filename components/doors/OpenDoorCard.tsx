import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skyline } from '@/components/shell/Skyline';
import { Icon, Skeleton, Text, Touchable, useDialogs } from '@/components/ui';
import type { Door } from '@/lib/api/generated/madang.schemas';
import { useOpenDoor } from '@/lib/hooks/use-doors';
import { usePalette } from '@/lib/theme';

/** `doors` is undefined while Home loads. */
export function OpenDoorCard({ doors }: { doors?: Door[] }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { showActions } = useDialogs();
  const opening = useOpenDoor();
  if (!doors) return <Skeleton className="h-28" />;
  if (doors.length === 0) return null;

  const status = opening.isPending ? 'opening' : (opening.data?.result ?? 'idle');
  const floor = opening.data?.elevatorFloor;
  const actions = doors.map((door) => ({
    label: door.name,
    icon: 'door' as const,
    onPress: () => opening.mutate(door.id),
  }));
  return (
    <Touchable
      onPress={() => showActions({ title: t('doors.chooseDoor'), actions })}
      className="min-h-28 flex-row items-center gap-4 overflow-hidden rounded-card bg-primary p-5"
    >
      <View className="absolute bottom-0 right-3">
        <Skyline width={80} color={palette.onAccent} />
      </View>
      <View className="h-16 w-16 items-center justify-center rounded-full bg-onAccent">
        <Icon name={status === 'opened' ? 'check' : 'door-open'} size={30} color="primary" />
      </View>
      <View className="flex-1" aria-live="polite">
        <Text variant="title" color="onAccent">
          {t(`doors.status.${status}`)}
        </Text>
        <Text variant="secondary" color="onAccent">
          {floor === undefined ? doors[0]?.name : t('doors.elevatorCalled', { floor })}
        </Text>
      </View>
    </Touchable>
  );
}
