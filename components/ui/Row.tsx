import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/lib/hooks/use-large-text';
import type { ColorName, Tone } from '@/lib/theme';
import { joinClasses } from '@/lib/utils/class-names';
import { playHaptic } from '@/lib/utils/haptics';

import { Icon, IconChip, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-1 py-3';

type ContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  titleColor?: ColorName;
};

function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  titleColor,
  detail,
}: ContentProps & { detail?: string }): ReactElement {
  return (
    <>
      {icon ? <IconChip icon={icon} tone={tone} /> : leading}
      {/* With large text the titles keep their width, and a wide trailing element wraps below them. */}
      <View className={useLargeText() ? 'shrink grow basis-[180px]' : 'flex-1'}>
        <Text strong color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
    </>
  );
}

type RowProps = ContentProps & {
  value?: string;
  /** Replaces the chevron that a pressable row has. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function Row({ value, trailing, onPress, ...content }: RowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  const isLargeText = useLargeText();
  return (
    <Container {...(onPress && { onPress: () => onPress() })} className={ROW_CLASSES}>
      <RowContent {...content} detail={isLargeText ? value : undefined} />
      {value !== undefined && !isLargeText && (
        <Text variant="secondary" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </Container>
  );
}

type SwitchRowProps = ContentProps & { value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  function toggleValue(): void {
    playHaptic('selection');
    onChange(!value);
  }
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={toggleValue}
      className={ROW_CLASSES}
    >
      <RowContent {...content} />
      <View
        className={joinClasses(
          'h-7 w-12 justify-center rounded-full px-0.5',
          value ? 'items-end bg-primary' : 'items-start bg-borderStrong',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Touchable>
  );
}

export function KeyValueRow({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}): ReactElement {
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-4 py-3">
      <Text color="textSecondary" className="shrink">
        {label}
      </Text>
      <Text strong tabular selectable color={color} className="shrink">
        {value}
      </Text>
    </View>
  );
}
