import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useOscillation } from '../animation/idleAnimations';

const BREATH_AMPLITUDE = 0.02;

interface BreathingProps {
  /** Keeps the characters of one scene out of phase. */
  characterIndex?: number;
  children: ReactNode;
}

/** Fills its parent, and makes its children swell gently from their feet. */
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
