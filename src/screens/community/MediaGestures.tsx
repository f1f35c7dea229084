import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const SWIPE_DISTANCE = 64;

interface MediaGesturesProps {
  onSwipeLeft: () => void;
  onSwipeRight: () => void;
  children: ReactNode;
}

/** Pinch zooms. A drag moves a zoomed photo, and otherwise swipes to the adjacent item. */
export function MediaGestures({
  onSwipeLeft,
  onSwipeRight,
  children,
}: MediaGesturesProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: event => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: event => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(scale.get() > 1 ? offsetY.get() + event.changeY : 0);
    },
    onDeactivate: event => {
      // The offset is clamped to the amount by which the zoomed photo overflows the window.
      const overflowRatio = (scale.get() - 1) / 2;
      offsetX.set(withTiming(clamp(offsetX.get(), -width * overflowRatio, width * overflowRatio)));
      offsetY.set(
        withTiming(clamp(offsetY.get(), -height * overflowRatio, height * overflowRatio)),
      );
      if (scale.get() === 1 && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(event.translationX < 0 ? onSwipeLeft : onSwipeRight);
      }
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
