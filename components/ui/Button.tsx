import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { type ColorName, usePalette } from '@/lib/theme';
import { joinClasses } from '@/lib/utils/class-names';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { className: 'min-h-[52px] bg-primary px-5', color: 'onAccent' },
  soft: { className: 'min-h-12 bg-primarySoft px-5', color: 'primary' },
  neutral: { className: 'min-h-12 bg-surfaceMuted px-5', color: 'text' },
  danger: { className: 'min-h-12 bg-dangerSoft px-5', color: 'danger' },
  link: { className: 'min-h-12 min-w-12', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
  className,
}: ButtonProps): ReactElement {
  const { color } = variants[variant];
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={joinClasses(
        'flex-row items-center justify-center gap-2 rounded-control py-2',
        variants[variant].className,
        className,
      )}
    >
      {loading ? (
        <ActivityIndicator color={palette[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text strong variant={variant === 'link' ? 'secondary' : 'body'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Omits the border, for use inside a card. */
  plain?: boolean;
  hasDot?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, plain, hasDot, disabled }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'h-12 w-12 items-center justify-center rounded-control',
        !plain && 'border border-border bg-surface',
      )}
    >
      <Icon name={icon} color={plain ? 'textSecondary' : 'text'} />
      {hasDot && <View className="absolute right-2.5 top-2.5 h-2.5 w-2.5 rounded-full bg-danger" />}
    </Touchable>
  );
}
