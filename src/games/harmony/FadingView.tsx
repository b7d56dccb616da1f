import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useFadeStyle } from '../../animation/fadeAnimations';
import { FADE_TIMING } from '../../animation/fadeTiming';
import { getRectStyle, type Rect } from '../../layout/geometry';

const FADE_IN_TIMING = { ...FADE_TIMING, duration: 100 };

interface FadingViewProps {
  bounds: Rect;
  isVisible: boolean;
  children: ReactNode;
}

/** Centres its children, and keeps them mounted while hidden so that they appear at once. */
export function FadingView({ bounds, isVisible, children }: FadingViewProps): ReactNode {
  const opacityStyle = useFadeStyle(isVisible, FADE_IN_TIMING);
  return (
    <Animated.View aria-hidden style={[styles.view, getRectStyle(bounds), opacityStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ view: { justifyContent: 'center', pointerEvents: 'none' } });
