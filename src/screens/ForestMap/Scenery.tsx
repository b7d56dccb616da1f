import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { forestMapSprites } from '../../assets/images/forestMap';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { Sprite } from '../../components/Sprite';
import type { Rect } from '../../layout/geometry';
import { mapRect } from '../../layout/mapRect';
import type { MapLayout } from './mapLayout';
import { computeLayerShift, isInRange, type MountedRange } from './parallax';

interface Layer {
  slices: readonly SpriteAsset[];
  /** Relative to the path's. */
  speed: number;
  /** The x and the width of the drawing's viewBox. */
  x: number;
  width: number;
}

const { distance, distancePlaceholder, path, pathPlaceholder, canopy, foreground } =
  forestMapSprites;
const DISTANCE: Layer = { slices: distance, speed: 0.8, x: -171, width: 2800 };
const PATH: Layer = { slices: path, speed: 1, x: 0, width: 3072 };
const CANOPY: Layer = { slices: canopy, speed: 1.125, x: 0, width: 3456 };
const FOREGROUND: Layer = { slices: foreground, speed: 1.25, x: 0, width: 3840 };
const DISTANCE_PLACEHOLDER: Layer = { ...DISTANCE, slices: [distancePlaceholder] };
const PATH_PLACEHOLDER: Layer = { ...PATH, slices: [pathPlaceholder] };

interface SceneryProps {
  layout: MapLayout;
  range: MountedRange;
  offset: SharedValue<number>;
}

function getLayerBounds({ slices, x, width }: Layer, top: number, scale: number): Rect {
  return {
    x: x * scale,
    y: top,
    width: width * scale,
    height: (width * scale) / slices[0].aspectRatio,
  };
}

function Slices({ layer, top, layout, range }: Omit<LayerProps, 'offset'>): ReactNode {
  const bounds = getLayerBounds(layer, top, layout.scale);
  return layer.slices
    .filter(({ crop }) => isInRange(mapRect(crop, bounds), range, layer.speed))
    .map((slice) => <Sprite key={slice.crop.x} asset={slice} bounds={bounds} />);
}

interface LayerProps extends SceneryProps {
  layer: Layer;
  top: number;
}

function ParallaxLayer({ offset, ...sliceProps }: LayerProps): ReactNode {
  const { speed } = sliceProps.layer;
  const { windowWidth } = sliceProps.range;
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: computeLayerShift(offset.get(), speed, windowWidth) }],
  }));
  return (
    <Animated.View style={[styles.layer, shiftStyle]}>
      <Slices {...sliceProps} />
    </Animated.View>
  );
}

/** Goes behind the scroll view. The placeholders are tiny, and show where a fling outruns decoding. */
export function BackScenery(props: SceneryProps): ReactNode {
  const top = props.layout.panorama.y;
  return (
    <>
      <ParallaxLayer {...props} layer={DISTANCE_PLACEHOLDER} top={top} />
      <ParallaxLayer {...props} layer={PATH_PLACEHOLDER} top={top} />
      <ParallaxLayer {...props} layer={DISTANCE} top={top} />
    </>
  );
}

/** Goes inside the scroll view, so that the animals never slide on their ground. */
export function PathScenery({ layout, range }: Omit<SceneryProps, 'offset'>): ReactNode {
  return <Slices layer={PATH} top={layout.panorama.y} layout={layout} range={range} />;
}

/** Goes in front of the scroll view, along the top and bottom edges of the window. */
export function FrontScenery(props: SceneryProps): ReactNode {
  const { foregroundTop } = props.layout;
  return (
    <>
      <ParallaxLayer {...props} layer={CANOPY} top={0} />
      {foregroundTop !== null && (
        <ParallaxLayer {...props} layer={FOREGROUND} top={foregroundTop} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
