import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createEssentialTiming, EASE_IN_OUT } from '../../animation/essentialTiming';
import { BREATH_AMPLITUDE, useBlink, useOscillation } from '../../animation/idleAnimations';
import type { VoiceId } from '../../audio/audioEngine';
import { MirroredView } from '../../components/MirroredView';
import { PoseLayer } from '../../components/PoseLayer';
import { Sprite } from '../../components/Sprite';
import { getRectStyle, type Rect } from '../../layout/geometry';
import { getTransformOrigin } from '../../layout/getTransformOrigin';
import { NOTES, type Note } from '../../music/notes';
import { OWL_DRAWING } from './harmonyLayout';
import { getOwlSprites } from './owlSprites';

// The pose shows who sings, so reduced motion keeps it and drops only the stretch.
const OPEN_TIMING = createEssentialTiming(90, EASE_IN_OUT);
const CLOSE_TIMING = createEssentialTiming(160, EASE_IN_OUT);
const STRETCH_TIMING = { duration: 110 };
const RELAX_TIMING = { duration: 520 };

const STRETCH_AMPLITUDE = 0.1;
/** The wing's angle when folded and when open. Any higher, it would cover a neighbour's face. */
const WING_ANGLES_DEGREES = [-85, -28];
/** These owls perch at the window's edges, which a fully open wing would cross. */
const OUTER_NOTES: Note[] = ['C4', 'C5'];
const OUTER_WING_ANGLES_DEGREES = [-85, -62];
const FLAP_ANGLE_DEGREES = 10;
/** The folded wings give way to the open ones at this fraction of the opening. */
const POSE_SWITCH_THRESHOLD = 0.1;

interface OwlProps {
  note: Note;
  bounds: Rect;
  /** Set while the owl sings. A new id restarts the animation. */
  voiceId?: VoiceId;
  isInFront: boolean;
}

export const Owl = memo(function Owl({ note, bounds, voiceId, isInFront }: OwlProps): ReactNode {
  const sprites = getOwlSprites(note);
  const breath = useOscillation(NOTES.indexOf(note));
  const blink = useBlink(NOTES.indexOf(note));
  const opening = useSharedValue(0);
  const stretch = useSharedValue(0);

  useEffect(() => {
    if (voiceId === undefined) {
      opening.set(withTiming(0, CLOSE_TIMING));
      return;
    }
    opening.set(withTiming(1, OPEN_TIMING));
    stretch.set(0);
    stretch.set(withSequence(withTiming(1, STRETCH_TIMING), withTiming(0, RELAX_TIMING)));
  }, [voiceId, opening, stretch]);

  const singingOpacity = useDerivedValue<number>(() =>
    opening.get() > POSE_SWITCH_THRESHOLD ? 1 : 0,
  );
  const restingOpacity = useDerivedValue(() => 1 - singingOpacity.get());
  const eyelidOpacity = useDerivedValue(() => Math.max(blink.get(), singingOpacity.get()));
  const bodyStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleY: 1 + BREATH_AMPLITUDE * breath.get() + STRETCH_AMPLITUDE * stretch.get() },
    ],
  }));
  const wingAngles = OUTER_NOTES.includes(note) ? OUTER_WING_ANGLES_DEGREES : WING_ANGLES_DEGREES;
  const wingStyle = useAnimatedStyle(() => {
    const angle =
      interpolate(opening.get(), [0, 1], wingAngles) + FLAP_ANGLE_DEGREES * stretch.get();
    return { opacity: singingOpacity.get(), transform: [{ rotate: `${angle}deg` }] };
  });

  const openWing = (
    <Animated.View style={[styles.wing, wingStyle]}>
      <Sprite asset={sprites.openWing} />
    </Animated.View>
  );
  return (
    <Animated.View style={[styles.owl, getRectStyle(bounds), isInFront && styles.front, bodyStyle]}>
      {openWing}
      <MirroredView>{openWing}</MirroredView>
      <Sprite asset={sprites.body} />
      <PoseLayer asset={sprites.foldedWings} opacity={restingOpacity} />
      <Sprite asset={sprites.head} />
      <PoseLayer asset={sprites.eyelids} opacity={eyelidOpacity} />
      <PoseLayer asset={sprites.openBeak} opacity={singingOpacity} />
    </Animated.View>
  );
});

const FEET_ORIGIN = getTransformOrigin({ x: 0, y: 0 }, OWL_DRAWING);
const SHOULDER_ORIGIN = '37% 63%';

const styles = StyleSheet.create({
  owl: { transformOrigin: FEET_ORIGIN, pointerEvents: 'none' },
  front: { zIndex: 1 },
  wing: { ...StyleSheet.absoluteFill, transformOrigin: SHOULDER_ORIGIN },
});
