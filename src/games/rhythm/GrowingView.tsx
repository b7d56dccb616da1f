import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useFadeStyle } from '../../animation/fadeAnimations';
import { getRectStyle, type Rect } from '../../layout/geometry';

const HIDDEN_SCALE = 0.5;

interface GrowingViewProps {
  bounds: Rect;
  isVisible: boolean;
  children: ReactNode;
}

/** Keeps its children mounted, and grows them into view. */
export function GrowingView({ bounds, isVisible, children }: GrowingViewProps): ReactNode {
  const fadeStyle = useFadeStyle(isVisible);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isVisible ? 1 : HIDDEN_SCALE) }],
  }));
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[getRectStyle(bounds), styles.content, fadeStyle, growthStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});
