import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { FADE_TIMING } from '../../animation/fadeTiming';
import { getRectStyle, type Rect } from '../../layout/geometry';

const HIDDEN_SCALE = 0.5;

interface RevealProps {
  bounds: Rect;
  isVisible: boolean;
  children: ReactNode;
}

/** Keeps its children mounted, and grows them into view. */
export function Reveal({ bounds, isVisible, children }: RevealProps): ReactNode {
  const revealStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
    transform: [{ scale: withSpring(isVisible ? 1 : HIDDEN_SCALE) }],
  }));
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[getRectStyle(bounds), styles.content, revealStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});
