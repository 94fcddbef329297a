import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, OptionCard, Sheet, Text } from '@/components/ui';
import type { Door } from '@/lib/api/generated/madang.schemas';
import { openDoorManually } from '@/lib/entry/opening';

import { describeElevator } from './door-labels';

type Props = { doors: Door[]; initialDoor: Door; onClose: () => void };

/** Names the door before it opens from a distance. */
export function ConfirmDoorSheet({ doors, initialDoor, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedDoor, setSelectedDoor] = useState(initialDoor);

  function confirmOpening(): void {
    onClose();
    void openDoorManually(selectedDoor);
  }

  return (
    <Sheet title={t('doors.confirmTitle')} onClose={onClose}>
      <Text variant="secondary">{t('doors.confirmMessage')}</Text>
      <View role="radiogroup" aria-label={t('doors.chooseDoor')} className="gap-2 py-2">
        {doors.map((door) => (
          <OptionCard
            key={door.id}
            icon="door"
            title={door.name}
            description={describeElevator(t, door)}
            isSelected={door.id === selectedDoor.id}
            onPress={() => setSelectedDoor(door)}
          />
        ))}
      </View>
      <Button label={t('doors.openNamed', { name: selectedDoor.name })} onPress={confirmOpening} />
    </Sheet>
  );
}
