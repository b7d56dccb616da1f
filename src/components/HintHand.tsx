import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createEssentialTiming } from '../animation/essentialTiming';
import { sharedSprites } from '../assets/images/shared';
import { useGuidance } from '../guidance/GuidanceContext';
import { computeHintPose, computeHintTimeline } from '../guidance/hintGesture';
import { COLOURS, RADII } from '../ui/tokens';
import { Sprite } from './Sprite';
import { useSceneFrame } from './useSceneFrame';

const HAND_HEIGHT = 104;
const HAND_WIDTH = HAND_HEIGHT * sharedSprites.hintHand.aspectRatio;
/** As fractions of the drawing. */
const FINGERTIP = { x: 0.38, y: 0.04 };
const RING_DIAMETER = 52;
const HOVER_OFFSET = 14;
const REPEAT_COUNT = 2;

/** Acts the scene's gesture out twice. It is the instruction, so it moves with reduced motion too. */
export function HintHand({ onEnd }: { onEnd(): void }): ReactNode {
  const { controlScale } = useSceneFrame();
  const { hint } = useGuidance();
  const [timeline] = useState(() => computeHintTimeline(hint.getGesture()));
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    const duration = timeline.durationMs;
    const playback = withTiming(duration, createEssentialTiming(duration));
    elapsedMs.set(withRepeat(playback, REPEAT_COUNT, false, undefined, ReduceMotion.Never));
    const timer = setTimeout(onEnd, duration * REPEAT_COUNT);
    return () => {
      clearTimeout(timer);
      cancelAnimation(elapsedMs);
    };
  }, [elapsedMs, timeline, onEnd]);

  const pose = useDerivedValue(() => computeHintPose(timeline, elapsedMs.get()));
  const fingertipStyle = useAnimatedStyle(() => {
    const { x, y, opacity } = pose.get();
    return { opacity, transform: [{ translateX: x }, { translateY: y }, { scale: controlScale }] };
  });
  const ringStyle = useAnimatedStyle(() => ({ opacity: pose.get().pressure }));
  const hoverStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: HOVER_OFFSET * (1 - pose.get().pressure) }],
  }));

  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.fingertip, fingertipStyle]}>
        <Animated.View style={[styles.ring, ringStyle]} />
        <Animated.View testID="hint-hand" style={[styles.hand, hoverStyle]}>
          <Sprite asset={sharedSprites.hintHand} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  fingertip: { position: 'absolute', left: 0, top: 0, width: 1, height: 1 },
  ring: {
    position: 'absolute',
    left: -RING_DIAMETER / 2,
    top: -RING_DIAMETER / 2,
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: COLOURS.paper,
  },
  hand: {
    position: 'absolute',
    left: -HAND_WIDTH * FINGERTIP.x,
    top: -HAND_HEIGHT * FINGERTIP.y,
    width: HAND_WIDTH,
    height: HAND_HEIGHT,
  },
});
