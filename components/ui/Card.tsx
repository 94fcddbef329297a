import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { joinClasses } from '@/lib/utils/class-names';

import { Button } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

type CardProps = PropsWithChildren<{
  title?: string;
  onPress?: () => void;
  /** Omits the padding and gap, for content that reaches the edges. */
  flush?: boolean;
  className?: string;
}>;

export function Card({ title, onPress, flush, className, children }: CardProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      className={joinClasses(
        'overflow-hidden rounded-card border border-border bg-surface',
        !flush && 'gap-3 p-4',
        className,
      )}
    >
      {title !== undefined && (
        <Text role="heading" variant="section">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card flush className="px-4">
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          className={joinClasses(index > 0 && 'border-t border-border')}
        >
          {child}
        </View>
      ))}
    </Card>
  );
}

/** One row's part of a RowGroup, for virtualised lists. */
export function RowSlice({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  return (
    <View
      className={joinClasses(
        'border-x border-border bg-surface px-4',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      <View className={joinClasses(!isFirst && 'border-t border-border')}>{children}</View>
    </View>
  );
}

type SectionProps = PropsWithChildren<{ title: string; action?: { label: string; onPress: () => void } }>;

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View className="min-h-12 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="section" className="shrink py-2">
          {title}
        </Text>
        {action && <Button variant="link" {...action} />}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
