import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { useFadeStyle } from '../../animation/fadeAnimations';
import { memorySprites } from '../../assets/images/memory';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { ANCHORS, fitRectOver } from '../../layout/fitRect';
import { getRectStyle } from '../../layout/geometry';

/** A fraction of the window's height. */
const MIN_HEIGHT = 0.26;

export function Rainbow({ isVisible }: { isVisible: boolean }): ReactNode {
  const { width, height, captionArea } = useSceneFrame();
  const { rainbow } = memorySprites;
  const skyArea = { x: 0, y: captionArea.y, width, height: height * MIN_HEIGHT };
  const fadeStyle = useFadeStyle(isVisible);
  return (
    <Animated.View
      style={[getRectStyle(fitRectOver(skyArea, rainbow.aspectRatio, ANCHORS.top)), fadeStyle]}
    >
      <Sprite asset={rainbow} />
    </Animated.View>
  );
}
