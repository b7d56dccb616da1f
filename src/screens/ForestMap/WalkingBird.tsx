import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { sharedSprites } from '../../assets/images/shared';
import { CompanionBird } from '../../components/Bird/CompanionBird';
import { Sprite } from '../../components/Sprite';
import { fitRectInside } from '../../layout/fitRect';
import { getLocalRect, getRectStyle } from '../../layout/geometry';
import { mapRect } from '../../layout/mapRect';
import type { MapLayout } from './mapLayout';
import type { BirdMotion } from './useBirdWalk';

/** As fractions of the bird's bounds. */
const SHADOW_AREA = { x: 0.2, y: 0.82, width: 0.74, height: 0.3 };

export function WalkingBird({
  layout,
  motion,
}: {
  layout: MapLayout;
  motion: BirdMotion;
}): ReactNode {
  const { scale, bird } = layout;
  const { x, direction, walkPhase } = motion;
  const bounds = getLocalRect(bird);
  const shadowBounds = fitRectInside(
    mapRect(SHADOW_AREA, bounds),
    sharedSprites.shadow.aspectRatio,
  );
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() * scale }, { scaleX: direction.get() }],
  }));

  return (
    <Animated.View testID="map-bird" style={[styles.bird, getRectStyle(bird), motionStyle]}>
      <Sprite asset={sharedSprites.shadow} bounds={shadowBounds} />
      <CompanionBird bounds={bounds} walkPhase={walkPhase} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ bird: { pointerEvents: 'none' } });
