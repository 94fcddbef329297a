import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Badge, Card, Icon, Text, Touchable, useDialogs } from '@/components/ui';
import type { Door } from '@/lib/api/generated/madang.schemas';
import { openDoorManually } from '@/lib/entry/opening';
import { useDoorContext } from '@/lib/hooks/use-doors';
import { usePalette } from '@/lib/theme';
import { joinClasses } from '@/lib/utils/class-names';

import { describeElevator, describeOpening, openingIcons } from './door-labels';

/** The entry pass's large button, with the door that it opens. */
export function DoorPad({ doors }: { doors: Door[] }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { showActions } = useDialogs();
  const { nearestDoor, defaultDoor, opening: latestOpening } = useDoorContext(doors);
  const [chosenDoorId, setChosenDoorId] = useState<string>();
  const door = doors.find(({ id }) => id === chosenDoorId) ?? latestOpening?.door ?? nearestDoor ?? defaultDoor;
  if (!door) return null;

  const opening = latestOpening?.door.id === door.id ? latestOpening : undefined;
  const status = opening?.status ?? 'idle';
  const hasFailed = status === 'failed';
  const isNearby = door.id === nearestDoor?.id;
  const actions = doors.map((option) => ({
    label: option.name,
    description: option.id === nearestDoor?.id ? t('doors.nearby') : describeElevator(t, option),
    icon: 'door' as const,
    isSelected: option.id === door.id,
    onPress: () => setChosenDoorId(option.id),
  }));

  return (
    <Card flush className="items-center px-4 pb-5 pt-6">
      <View
        className={joinClasses('rounded-full border p-5', isNearby && !hasFailed ? 'border-primary' : 'border-border')}
      >
        <View className={joinClasses('rounded-full p-5', hasFailed ? 'bg-dangerSoft' : 'bg-primarySoft')}>
          <Touchable
            aria-label={t(`doors.status.${status}`)}
            aria-busy={status === 'opening'}
            onPress={() => void openDoorManually(door)}
            className={joinClasses(
              'h-36 w-36 items-center justify-center gap-1 rounded-full px-3',
              hasFailed ? 'bg-danger' : 'bg-primary',
            )}
          >
            {status === 'opening' ? (
              <ActivityIndicator size="large" color={palette.onAccent} style={{ height: 48 }} aria-hidden />
            ) : (
              <Icon name={openingIcons[status]} size={48} color="onAccent" />
            )}
            <Text variant="section" color="onAccent" maxFontSizeMultiplier={1.3} className="text-center">
              {t(`doors.status.${status}`)}
            </Text>
          </Touchable>
        </View>
      </View>
      <Touchable
        aria-label={`${t('doors.chooseDoor')}, ${door.name}`}
        onPress={() => showActions({ title: t('doors.chooseDoor'), actions })}
        className="mt-1 min-h-12 max-w-full flex-row flex-wrap items-center justify-center gap-x-1.5 py-2.5"
      >
        {isNearby && <Badge label={t('doors.nearby')} tone="success" />}
        <View className="max-w-full flex-row items-center gap-1.5">
          <Text variant="section" className="shrink text-center">
            {door.name}
          </Text>
          <Icon name="chevron-down" color="textSecondary" />
        </View>
      </Touchable>
      <Text
        aria-live="polite"
        variant="secondary"
        color={hasFailed ? 'danger' : undefined}
        className="-mt-2 text-center"
      >
        {(opening && describeOpening(t, opening)) ?? describeElevator(t, door) ?? t('doors.manualHint')}
      </Text>
    </Card>
  );
}
