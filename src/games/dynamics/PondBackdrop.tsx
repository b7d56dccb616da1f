import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useOscillation } from '../../animation/idleAnimations';
import { dynamicsSprites } from '../../assets/images/dynamics';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { MirroredView } from '../../components/MirroredView';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { ANCHORS, fitRectInside } from '../../layout/fitRect';
import { getRectStyle, type Point, type Rect } from '../../layout/geometry';
import { computePondLayout } from './pondLayout';

interface PlantPairProps {
  asset: SpriteAsset;
  area: Rect;
  anchor: Point;
}

/** The mirror image is smaller, so that the scene is not symmetrical. */
const MIRRORED_SCALE = 0.86;
const HOVER_DISTANCE = 8;

/** A plant against one side of the window, and its mirror image against the other. */
function PlantPair({ asset, area, anchor }: PlantPairProps): ReactNode {
  const bounds = fitRectInside(area, asset.aspectRatio, anchor);
  const width = bounds.width * MIRRORED_SCALE;
  const smallerArea = { ...bounds, x: bounds.x + (bounds.width - width) * anchor.x, width };
  return (
    <>
      <Sprite asset={asset} bounds={bounds} />
      <MirroredView>
        <Sprite asset={asset} bounds={fitRectInside(smallerArea, asset.aspectRatio, anchor)} />
      </MirroredView>
    </>
  );
}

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
  return (
    <View style={styles.backdrop}>
      <Sprite asset={dynamicsSprites.pond} bounds={layout.pond} />
      <Sprite asset={dynamicsSprites.lilyPad} bounds={layout.lilyPad} />
      <PlantPair asset={dynamicsSprites.willow} area={layout.willowArea} anchor={ANCHORS.topLeft} />
      <PlantPair
        asset={dynamicsSprites.reeds}
        area={layout.reedsArea}
        anchor={ANCHORS.bottomRight}
      />
      {layout.irisesArea && (
        <PlantPair
          asset={dynamicsSprites.irises}
          area={layout.irisesArea}
          anchor={ANCHORS.bottomRight}
        />
      )}
      <Dragonfly bounds={layout.dragonfly} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
