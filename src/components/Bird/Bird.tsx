import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { birdSprites } from '../../assets/images/bird';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { getRectStyle, type Rect } from '../../layout/geometry';
import type { BirdColour } from '../../profiles/childProfile';
import { Breathing } from '../Breathing';
import { Sprite } from '../Sprite';
import { BirdFace, type BirdPose } from './BirdFace';
import { JOINTS, PLUMAGES } from './birdParts';

interface BirdProps {
  colour: BirdColour;
  /** A square. The bird faces right and stands on its bottom edge. */
  bounds: Rect;
  pose?: BirdPose;
  /** Keeps the birds of one scene from breathing and blinking together. */
  characterIndex?: number;
  /** Counts strides of two steps. The bird stands at every whole number. */
  walkPhase?: DerivedValue<number>;
  /** From 0 to 1. The beak is open above 0.5. */
  singAmount?: DerivedValue<number>;
  /** From 0 to 1. The eyes smile above 0.5. */
  smileAmount?: DerivedValue<number>;
  /** From 0 (folded) to 1 (raised). */
  wingLift?: DerivedValue<number>;
}

const POSE_TRANSITION_MS = 600;
const WING_LIFT_DEGREES = 70;
const YAWN_WING_LIFT = 0.5;
const YAWN_TILT_DEGREES = -9;
const SLEEP_TILT_DEGREES = 5;
const WADDLE_DEGREES = 3;
const LEG_SWING_DEGREES = 30;
// Fractions of the bird's size.
const SLEEP_DROP = 0.1;
const STEP_BOUNCE = 0.025;
const FOOT_LIFT = 0.035;

/** Returns a value that eases to 1 while `isActive`, and to 0 otherwise. */
function usePoseAmount(isActive: boolean): SharedValue<number> {
  const amount = useSharedValue(isActive ? 1 : 0);
  useEffect(() => {
    amount.set(withTiming(isActive ? 1 : 0, { duration: POSE_TRANSITION_MS }));
  }, [amount, isActive]);
  return amount;
}

/** Volette. She breathes and blinks by herself; the optional values animate the rest. */
export function Bird({
  colour,
  bounds,
  pose = 'idle',
  characterIndex = 0,
  ...motion
}: BirdProps): ReactNode {
  const zero = useSharedValue(0);
  const { walkPhase = zero, singAmount = zero, smileAmount = zero, wingLift = zero } = motion;
  const yawnAmount = usePoseAmount(pose === 'yawn');
  const sleepAmount = usePoseAmount(pose === 'sleep');
  const size = bounds.height;

  const bodyStyle = useAnimatedStyle(() => {
    const swing = Math.sin(2 * Math.PI * walkPhase.get());
    const poseTilt = YAWN_TILT_DEGREES * yawnAmount.get() + SLEEP_TILT_DEGREES * sleepAmount.get();
    return {
      transform: [
        { translateY: size * (SLEEP_DROP * sleepAmount.get() - STEP_BOUNCE * Math.abs(swing)) },
        { rotate: `${poseTilt + WADDLE_DEGREES * swing}deg` },
      ],
    };
  });
  const wingStyle = useAnimatedStyle(() => {
    const lift = Math.max(wingLift.get(), YAWN_WING_LIFT * yawnAmount.get());
    return { transform: [{ rotate: `${WING_LIFT_DEGREES * lift}deg` }] };
  });

  return (
    <View style={[styles.bird, getRectStyle(bounds)]}>
      <Leg
        asset={birdSprites.farLeg}
        hip={JOINTS.farHip}
        direction={-1}
        size={size}
        walkPhase={walkPhase}
      />
      <Leg
        asset={birdSprites.nearLeg}
        hip={JOINTS.nearHip}
        direction={1}
        size={size}
        walkPhase={walkPhase}
      />
      <Animated.View style={[styles.body, bodyStyle]}>
        <Breathing characterIndex={characterIndex}>
          <Sprite asset={PLUMAGES[colour].body} />
          <Animated.View style={[styles.wing, wingStyle]}>
            <Sprite asset={PLUMAGES[colour].wing} />
          </Animated.View>
          <BirdFace
            pose={pose}
            characterIndex={characterIndex}
            singAmount={singAmount}
            smileAmount={smileAmount}
          />
        </Breathing>
      </Animated.View>
    </View>
  );
}

interface LegProps {
  asset: SpriteAsset;
  hip: string;
  /** 1 or -1: the two legs swing in opposition. */
  direction: number;
  size: number;
  walkPhase: DerivedValue<number>;
}

function Leg({ asset, hip, direction, size, walkPhase }: LegProps): ReactNode {
  const legStyle = useAnimatedStyle(() => {
    const forwardSwing = direction * Math.sin(2 * Math.PI * walkPhase.get());
    return {
      transform: [
        { translateY: -size * FOOT_LIFT * Math.max(0, forwardSwing) },
        { rotate: `${-LEG_SWING_DEGREES * forwardSwing}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: hip }, legStyle]}>
      <Sprite asset={asset} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bird: { pointerEvents: 'none' },
  body: { ...StyleSheet.absoluteFill, transformOrigin: JOINTS.belly },
  wing: { ...StyleSheet.absoluteFill, transformOrigin: JOINTS.shoulder },
});
