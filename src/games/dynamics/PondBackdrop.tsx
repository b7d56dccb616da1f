import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useOscillation } from '../../animation/idleAnimations';
import { dynamicsSprites } from '../../assets/images/dynamics';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { fitRectInside } from '../../layout/fitRect';
import { getRectStyle, type Rect } from '../../layout/geometry';
import { computePondLayout } from './pondLayout';

const HOVER_DISTANCE = 8;

function Dragonfly({ bounds }: { bounds: Rect }): ReactNode {
  const hover = useOscillation(1);
  const hoverStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: HOVER_DISTANCE * hover.get() }],
  }));
  return (
    <Animated.View style={[getRectStyle(bounds), hoverStyle]}>
      <Sprite asset={dynamicsSprites.dragonfly} />
    </Animated.View>
  );
}

export function PondBackdrop(): ReactNode {
  const layout = computePondLayout(useSceneFrame());
  const { pond, willow, reeds } = dynamicsSprites;
  const willowBounds = fitRectInside(layout.willowArea, willow.aspectRatio, { x: 0, y: 0 });
  const reedsBounds = fitRectInside(layout.reedsArea, reeds.aspectRatio, { x: 1, y: 1 });

  return (
    <View style={styles.backdrop}>
      <Sprite asset={pond} bounds={layout.pond} />
      <Sprite asset={willow} bounds={willowBounds} />
      <Sprite asset={reeds} bounds={reedsBounds} />
      <View style={styles.mirror}>
        <Sprite asset={willow} bounds={{ ...willowBounds, y: -willowBounds.height * 0.12 }} />
        <Sprite
          asset={reeds}
          bounds={{ ...reedsBounds, y: reedsBounds.y + reedsBounds.height * 0.1 }}
        />
      </View>
      <Dragonfly bounds={layout.dragonfly} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  mirror: { ...StyleSheet.absoluteFill, transform: [{ scaleX: -1 }] },
});
