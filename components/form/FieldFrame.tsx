import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { joinClasses } from '@/lib/utils/class-names';

/** `name` is a field of the surrounding FormScreen. */
export type FieldProps = { name: string; label: string; hint?: string };

type FrameProps = PropsWithChildren<{ label?: string; hint?: string; error?: string }>;

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FrameProps): ReactElement {
  return (
    <View className="gap-1.5">
      {label !== undefined && (
        <Text strong variant="secondary" color="text">
          {label}
        </Text>
      )}
      {children}
      {(error ?? hint) ? (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'danger' : 'textSecondary'}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

export function getBoxClasses(hasError: boolean, isFocused = false): string {
  const border = isFocused ? 'border-primary' : 'border-borderStrong';
  return joinClasses(
    'min-h-[50px] flex-row items-center rounded-control border bg-surface pl-4',
    hasError ? 'border-danger' : border,
  );
}

type PickerBoxProps = {
  label: string;
  text?: string;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
  onPress: () => void;
};

/** Looks like an input and opens a sheet. */
export function PickerBox({ label, text, placeholder, icon, hasError, onPress }: PickerBoxProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}, ${text ?? placeholder}`}
      onPress={onPress}
      className={joinClasses(getBoxClasses(hasError), 'gap-2 py-2 pr-3')}
    >
      <Text color={text ? 'text' : 'textSecondary'} className="flex-1">
        {text ?? placeholder}
      </Text>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}
