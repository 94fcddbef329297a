import { type ReactElement, useState } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Props = Omit<PressableProps, 'style'> & { style?: ViewStyle };

/** The base of every control: a button role, and a pressed and a disabled appearance. */
export function Touchable({ style, disabled, ...props }: Props): ReactElement {
  const [isPressed, setPressed] = useState(false);
  const scale = useReducedMotion() ? 1 : 0.97;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, isPressed && { opacity: 0.75, transform: [{ scale }] }, disabled && { opacity: 0.5 }]}
      {...props}
    />
  );
}
