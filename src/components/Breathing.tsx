import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { BREATH_AMPLITUDE, useOscillation } from '../animation/idleAnimations';

interface BreathingProps {
  /** Keeps the characters of one scene out of phase. */
  characterIndex?: number;
  children: ReactNode;
}

/** Fills its parent, and scales its children vertically from the bottom edge. */
export function Breathing({ characterIndex, children }: BreathingProps): ReactNode {
  const breath = useOscillation(characterIndex);
  const breathStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 + BREATH_AMPLITUDE * breath.get() }],
  }));
  return <Animated.View style={[styles.body, breathStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  body: { ...StyleSheet.absoluteFill, transformOrigin: 'bottom', pointerEvents: 'none' },
});
