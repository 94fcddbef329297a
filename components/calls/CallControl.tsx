import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { joinClasses } from '@/lib/utils/class-names';
import { playHaptic } from '@/lib/utils/haptics';

const appearances = {
  accept: { className: 'h-[72px] w-[72px] bg-success', color: 'onAccent', size: 32 },
  hangUp: { className: 'h-[72px] w-[72px] bg-danger', color: 'onAccent', size: 32 },
  checked: { className: 'h-14 w-14 bg-text', color: 'background', size: 26 },
  plain: { className: 'h-14 w-14 bg-surfaceMuted', color: 'text', size: 26 },
} as const;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'accept' | 'hangUp';
  /** Makes the control a switch. */
  isChecked?: boolean;
  disabled?: boolean;
};

export function CallControl({ icon, label, onPress, variant, isChecked, disabled }: Props): ReactElement {
  const { className, color, size } = appearances[variant ?? (isChecked ? 'checked' : 'plain')];
  function pressControl(): void {
    playHaptic('selection');
    onPress();
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      aria-label={label}
      disabled={disabled}
      onPress={pressControl}
      className="flex-1 items-center gap-1.5"
    >
      <View className={joinClasses('items-center justify-center rounded-full', className)}>
        <Icon name={icon} size={size} color={color} />
      </View>
      <Text variant="caption" color="text" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
