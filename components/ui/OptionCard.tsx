import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/lib/hooks/use-large-text';
import { joinClasses } from '@/lib/utils/class-names';
import { playHaptic } from '@/lib/utils/haptics';

import { Icon, IconChip, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{
  title: string;
  description?: string;
  icon?: IconName;
  badge?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}>;

export function OptionCard(props: Props): ReactElement {
  const { title, description, icon, badge, isSelected, onPress, role = 'radio', disabled, children } = props;
  const emptyMark = role === 'radio' ? 'circle-outline' : 'checkbox-blank-outline';
  const selectedMark = role === 'radio' ? 'check-circle' : 'checkbox-marked';
  const isLargeText = useLargeText();
  function selectOption(): void {
    playHaptic('selection');
    onPress();
  }
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={selectOption}
      className={joinClasses(
        'gap-3 rounded-card bg-surface',
        isSelected ? 'border-2 border-primary p-[15px]' : 'border border-border p-4',
      )}
    >
      <View className="flex-row items-center gap-3">
        {icon && !isLargeText && <IconChip icon={icon} tone={isSelected ? 'primary' : 'neutral'} />}
        <View className="flex-1">
          <Text strong>{title}</Text>
          {description ? <Text variant="caption">{description}</Text> : null}
          {isLargeText && badge ? <View className="mt-1 flex-row">{badge}</View> : null}
        </View>
        {!isLargeText && badge}
        <Icon name={isSelected ? selectedMark : emptyMark} color={isSelected ? 'primary' : 'borderStrong'} />
      </View>
      {children}
    </Touchable>
  );
}
