import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

const PRESSED_SCALE = 0.95;
const PRESS_DURATION_MS = 90;

interface PressFeedbackProps {
  targetIndex: number;
  pressedIndex: SharedValue<number | null>;
  children: ReactNode;
}

/** Fills a target of a `SnapScrollView`, and shrinks its children while a finger is on it. */
export function PressFeedback({
  targetIndex,
  pressedIndex,
  children,
}: PressFeedbackProps): ReactNode {
  const pressStyle = useAnimatedStyle(() => {
    const scale = pressedIndex.get() === targetIndex ? PRESSED_SCALE : 1;
    return { transform: [{ scale: withTiming(scale, { duration: PRESS_DURATION_MS }) }] };
  });
  return <Animated.View style={[styles.body, pressStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  body: { ...StyleSheet.absoluteFill, transformOrigin: 'bottom' },
});
