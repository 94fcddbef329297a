import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 250;
const ANIMATED_ROW_COUNT = 6;
/** Each row starts this fraction of the duration after the previous one. */
const ROW_DELAY = 0.08;

/** Progress from 0 to 1. It runs when a list first has rows, and stays at 1 for later pages, filters and refetches. */
export function useEntrance(hasRows: boolean): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [entrance] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    if (hasRows) Animated.timing(entrance, { toValue: 1, duration: DURATION_MS, useNativeDriver: true }).start();
  }, [entrance, hasRows]);
  return entrance;
}

type Props = PropsWithChildren<{ entrance: Animated.Value; index: number }>;

/** Fades in the first rows of a list, one after another. */
export function EnteringRow({ entrance, index, children }: Props): ReactElement {
  const opacity =
    index < ANIMATED_ROW_COUNT
      ? entrance.interpolate({ inputRange: [index * ROW_DELAY, 1], outputRange: [0, 1], extrapolate: 'clamp' })
      : 1;
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
