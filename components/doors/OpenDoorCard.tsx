import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Skyline } from '@/components/shell/Skyline';
import { Icon, Text, Touchable } from '@/components/ui';
import type { Door } from '@/lib/api/generated/madang.schemas';
import { openDoorManually } from '@/lib/entry/opening';
import { useDoorContext, useRememberedDoors } from '@/lib/hooks/use-doors';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { usePalette } from '@/lib/theme';
import { joinClasses } from '@/lib/utils/class-names';

import { ConfirmDoorSheet } from './ConfirmDoorSheet';
import { describeOpening, openingIcons } from './door-labels';

/** With a longer name or on a narrower screen, the text would run over the skyline. */
const MAX_DECORATED_NAME_LENGTH = 12;
const MIN_DECORATED_WIDTH = 375;

export function OpenDoorCard({ doors }: { doors: Door[] }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLargeText = useLargeText();
  const isWide = useWindowDimensions().width >= MIN_DECORATED_WIDTH;
  useRememberedDoors(doors);
  const { nearestDoor, defaultDoor, opening } = useDoorContext(doors);
  const [isConfirming, setConfirming] = useState(false);
  if (!defaultDoor) return null;

  const status = opening?.status ?? 'idle';
  const door = opening?.door ?? nearestDoor ?? defaultDoor;
  const accent = status === 'failed' ? 'danger' : 'primary';
  const floorHint = door.elevatorFloor === undefined ? undefined : t('doors.floorCall', { floor: door.elevatorFloor });
  const detail = opening ? describeOpening(t, opening) : nearestDoor ? t('doors.nearby') : floorHint;
  const subtitle = [door.name, detail].filter(Boolean).join(opening ? '\n' : ' · ');

  function handlePress(): void {
    if (status === 'opening') return;
    if (status === 'failed' || door.id === nearestDoor?.id) void openDoorManually(door);
    else setConfirming(true);
  }

  return (
    <>
      <Touchable
        aria-label={[t('doors.status.idle'), opening && t(`doors.status.${status}`), subtitle]
          .filter(Boolean)
          .join(', ')}
        aria-busy={status === 'opening'}
        onPress={handlePress}
        className={joinClasses(
          'min-h-28 flex-row items-center gap-4 overflow-hidden rounded-card p-5',
          status === 'failed' ? 'bg-danger' : 'bg-primary',
        )}
      >
        {!opening && !isLargeText && isWide && door.name.length <= MAX_DECORATED_NAME_LENGTH && (
          <View className="absolute bottom-0 right-3">
            <Skyline width={80} color={palette.onAccent} />
          </View>
        )}
        <View className="h-16 w-16 items-center justify-center rounded-full bg-onAccent">
          {status === 'opening' ? (
            <ActivityIndicator color={palette.primary} aria-hidden />
          ) : (
            <Icon name={openingIcons[status]} size={30} color={accent} />
          )}
        </View>
        <View className="flex-1" aria-live="polite">
          <Text variant="title" color="onAccent">
            {t(`doors.status.${status}`)}
          </Text>
          <Text variant="secondary" color="onAccent">
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {isConfirming && <ConfirmDoorSheet doors={doors} initialDoor={door} onClose={() => setConfirming(false)} />}
    </>
  );
}
