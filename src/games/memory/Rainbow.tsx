import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FADE_TIMING } from '../../animation/fadeTiming';
import { memorySprites } from '../../assets/images/memory';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { fitRectOver } from '../../layout/fitRect';
import { getRectStyle } from '../../layout/geometry';

/** A fraction of the window's height. */
const MIN_HEIGHT = 0.26;
const TOP_CENTRE = { x: 0.5, y: 0 };

export function Rainbow({ isVisible }: { isVisible: boolean }): ReactNode {
  const { width, height, captionArea } = useSceneFrame();
  const { rainbow } = memorySprites;
  const skyArea = { x: 0, y: captionArea.y, width, height: height * MIN_HEIGHT };
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));
  return (
    <Animated.View
      style={[getRectStyle(fitRectOver(skyArea, rainbow.aspectRatio, TOP_CENTRE)), fadeStyle]}
    >
      <Sprite asset={rainbow} />
    </Animated.View>
  );
}
