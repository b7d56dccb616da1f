import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { useFadeAmount } from '../../animation/fadeAnimations';
import { useBlink } from '../../animation/idleAnimations';
import { sharedSprites } from '../../assets/images/shared';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { Breathing } from '../../components/Breathing';
import { PoseLayer } from '../../components/PoseLayer';
import { Sprite } from '../../components/Sprite';
import { createCentredRect, getRectStyle, type Point } from '../../layout/geometry';
import { getTransformOrigin } from '../../layout/getTransformOrigin';
import { NOTE_VALUES, type NoteValue } from '../../music/noteValues';
import { computePosture, getHareDrawingBounds, HARE_DRAWING } from './hareDrawing';
import { computeLift, type HarePose, type Hop } from './hopRules';
import { getLaneSprite } from './laneSprites';

/** In user units of the drawing. */
const SHADOW_WIDTH = 440;
const SHADOW_OFFSET_X = -115;
const SHADOW_SHRINKAGE = 0.3;
const MUTED_EAR_ANGLE = -62;

interface HareProps {
  noteValue: NoteValue;
  hop: DerivedValue<Hop>;
  /** The point of the ground under the forepaws, in the parent's coordinates. */
  forepaws: Point;
  /** Points per user unit of the drawing. */
  scale: number;
  isMuted?: boolean;
}

/** A hare that hops on the spot. A muted hare shuts its eyes and lowers its ears. */
export function Hare({ noteValue, hop, forepaws, scale, isMuted = false }: HareProps): ReactNode {
  const characterIndex = NOTE_VALUES.indexOf(noteValue);
  const blink = useBlink(characterIndex);
  const pose = useDerivedValue(() => hop.get().pose);
  const posture = useDerivedValue(() => computePosture(noteValue, hop.get()));
  const muteProgress = useFadeAmount(isMuted);
  const eyelidOpacity = useDerivedValue(() => (isMuted ? 1 : blink.get()));

  const shadowStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - SHADOW_SHRINKAGE * computeLift(hop.get()) }],
  }));
  const bodyStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: posture.get().offsetY * scale },
      { rotate: `${posture.get().bodyAngle}deg` },
    ],
  }));
  const earStyle = useAnimatedStyle(() => {
    const { earAngle } = posture.get();
    const angle = earAngle + (MUTED_EAR_ANGLE - earAngle) * muteProgress.get();
    return { transform: [{ rotate: `${angle}deg` }] };
  });

  const shadowBounds = createCentredRect(
    { x: forepaws.x + SHADOW_OFFSET_X * scale, y: forepaws.y },
    SHADOW_WIDTH * scale,
    (SHADOW_WIDTH * scale) / sharedSprites.shadow.aspectRatio,
  );

  return (
    <View style={styles.hare}>
      <Animated.View style={[getRectStyle(shadowBounds), shadowStyle]}>
        <Sprite asset={sharedSprites.shadow} />
      </Animated.View>
      <Animated.View
        style={[getRectStyle(getHareDrawingBounds(forepaws, scale)), styles.body, bodyStyle]}
      >
        <Breathing characterIndex={characterIndex}>
          <Body asset={getLaneSprite(noteValue, 'Sit')} pose="sit" currentPose={pose} />
          <Body asset={getLaneSprite(noteValue, 'Crouch')} pose="crouch" currentPose={pose} />
          <Body asset={getLaneSprite(noteValue, 'Stretch')} pose="stretch" currentPose={pose} />
          <Body asset={getLaneSprite(noteValue, 'Land')} pose="land" currentPose={pose} />
          <Animated.View style={[styles.ears, earStyle]}>
            <Sprite asset={getLaneSprite(noteValue, 'Ears')} />
          </Animated.View>
          <Sprite asset={getLaneSprite(noteValue, 'Head')} />
          <PoseLayer asset={getLaneSprite(noteValue, 'Eyelids')} opacity={eyelidOpacity} />
        </Breathing>
      </Animated.View>
    </View>
  );
}

interface BodyProps {
  asset: SpriteAsset;
  pose: HarePose;
  currentPose: DerivedValue<HarePose>;
}

function Body({ asset, pose, currentPose }: BodyProps): ReactNode {
  const opacity = useDerivedValue<number>(() => (currentPose.get() === pose ? 1 : 0));
  return <PoseLayer asset={asset} opacity={opacity} />;
}

const styles = StyleSheet.create({
  hare: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  body: { transformOrigin: getTransformOrigin(HARE_DRAWING.neck, HARE_DRAWING.viewBox) },
  ears: {
    ...StyleSheet.absoluteFill,
    transformOrigin: getTransformOrigin(HARE_DRAWING.earBase, HARE_DRAWING.viewBox),
  },
});
