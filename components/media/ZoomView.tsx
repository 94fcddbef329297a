import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** `onSwipe` gets 1 for a swipe to the left and -1 for one to the right, while the content is not zoomed. */
type Props = PropsWithChildren<{ onSwipe: (step: number) => void }>;

/** Full-screen content that zooms by pinch or double tap, and pans within its edges. */
export function ZoomView({ onSwipe, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function limitOffset(offset: number, size: number): number {
    'worklet';
    const limit = (size * (scale.get() - 1)) / 2;
    return clamp(offset, -limit, limit);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(limitOffset(offsetX.get() + changeX, width));
      offsetY.set(limitOffset(offsetY.get() + changeY, height));
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), width) },
      { translateY: limitOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={[{ flex: 1 }, transformStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
