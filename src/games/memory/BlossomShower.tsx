import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { createEssentialTiming } from '../../animation/essentialTiming';
import { useOneShotProgress } from '../../animation/progressAnimations';
import { memorySprites } from '../../assets/images/memory';
import { sharedSprites } from '../../assets/images/shared';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { computeSpreadFraction } from '../../layout/computeSpreadFraction';
import { getRectStyle } from '../../layout/geometry';
import { CELEBRATION_DURATION_MS } from './MemorySession';

const PARTICLE_COUNT = 45;
const { petal, bloomC4, bloomD4, bloomE4, bloomG4, bloomA4 } = memorySprites;
const PARTICLE_ASSETS = [
  bloomC4,
  petal,
  bloomE4,
  sharedSprites.musicNote,
  bloomA4,
  petal,
  bloomD4,
  sharedSprites.musicNote,
  bloomG4,
];
const PARTICLE_WIDTH = 40;
const PETAL_WIDTH_RATIO = 0.6;
const SWAY_DISTANCE = 22;
const SWAY_DEGREES = 35;
const SWAY_COUNT = 2;
// Fractions of the celebration's duration.
const FADE_FRACTION = 0.08;
const FALL_FRACTION = 0.55;

const FALL_TIMING = createEssentialTiming(CELEBRATION_DURATION_MS);

/** Flowers, petals and notes that fall. With reduced motion they only fade. */
export function BlossomShower(): ReactNode {
  const progress = useOneShotProgress(FALL_TIMING);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, FADE_FRACTION, 1 - FADE_FRACTION, 1], [0, 1, 1, 0]),
  }));

  return (
    <Animated.View style={[styles.overlay, fadeStyle]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </Animated.View>
  );
}

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const { width: windowWidth, height: windowHeight, controlScale } = useSceneFrame();
  const isReducedMotion = useReducedMotion();
  const asset = PARTICLE_ASSETS[index % PARTICLE_ASSETS.length];
  const width = PARTICLE_WIDTH * controlScale * (asset === petal ? PETAL_WIDTH_RATIO : 1);
  const height = width / asset.aspectRatio;
  const x = computeSpreadFraction(index) * (windowWidth - width);
  const order = index / PARTICLE_COUNT;

  const particleStyle = useAnimatedStyle(() => {
    const fall = isReducedMotion
      ? order
      : (progress.get() - order * (1 - FALL_FRACTION)) / FALL_FRACTION;
    const sway = Math.sin(2 * Math.PI * SWAY_COUNT * fall + index);
    return {
      transform: [
        { translateX: SWAY_DISTANCE * sway },
        { translateY: fall * (windowHeight + height) },
        { rotate: `${SWAY_DEGREES * sway}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[getRectStyle({ x, y: -height, width, height }), particleStyle]}>
      <Sprite asset={asset} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
