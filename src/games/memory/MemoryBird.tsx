import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { memorySprites } from '../../assets/images/memory';
import { Bird } from '../../components/Bird/Bird';
import { NoteLabel } from '../../components/NoteLabel';
import { Sprite } from '../../components/Sprite';
import { createCentredRect, getLocalRect, getRectStyle } from '../../layout/geometry';
import { PENTATONIC_NOTES, type PentatonicNote } from '../../music/notes';
import type { BirdColour } from '../../profiles/childProfile';
import type { BirdLayout } from './memoryLayout';

const BIRD_COLOURS_BY_NOTE: Record<PentatonicNote, BirdColour> = {
  C4: 'red',
  D4: 'orange',
  E4: 'yellow',
  G4: 'green',
  A4: 'blue',
};

const SONG_ENVELOPE_MS = { attack: 70, hold: 400, release: 160 };
const SONG_GROWTH = 0.1;
const HOP_DURATION_MS = 500;
const HOP_STAGGER_MS = 70;
// Fractions of the bird's size.
const HOP_HEIGHT = 0.11;
const GLOW_SIZE = 1.5;

interface MemoryBirdProps {
  layout: BirdLayout;
  /** The bird sings each time this grows. */
  onsetCount: number;
  /** The bird hops for this long, starting when the value leaves 0. */
  hopDurationMs: number;
}

/** Returns a value that rises to 1 at each onset. It shows the note, so reduced motion keeps it. */
function useSingAmount(onsetCount: number): SharedValue<number> {
  const singAmount = useSharedValue(0);
  useEffect(() => {
    if (onsetCount === 0) return;
    const { attack, hold, release } = SONG_ENVELOPE_MS;
    const fadeOut = withDelay(hold, withTiming(0, { duration: release }));
    singAmount.set(withSequence(ReduceMotion.Never, withTiming(1, { duration: attack }), fadeOut));
  }, [singAmount, onsetCount]);
  return singAmount;
}

/** Returns a value that counts hops. The bird is on its perch at every whole number. */
function useHopPhase(durationMs: number, birdIndex: number): SharedValue<number> {
  const hopPhase = useSharedValue(0);
  useEffect(() => {
    const delayMs = birdIndex * HOP_STAGGER_MS;
    const hopCount = Math.floor((durationMs - delayMs) / HOP_DURATION_MS);
    if (hopCount <= 0) return undefined;
    const hops = withTiming(hopCount, {
      duration: hopCount * HOP_DURATION_MS,
      easing: Easing.linear,
    });
    hopPhase.set(withDelay(delayMs, hops));
    return () => {
      cancelAnimation(hopPhase);
      hopPhase.set(0);
    };
  }, [hopPhase, durationMs, birdIndex]);
  return hopPhase;
}

export const MemoryBird = memo(function MemoryBird({
  layout,
  onsetCount,
  hopDurationMs,
}: MemoryBirdProps): ReactNode {
  const { note, artBounds, isFacingLeft } = layout;
  const size = artBounds.width;
  const birdIndex = PENTATONIC_NOTES.indexOf(note);
  const motionScale = useReducedMotion() ? 0 : 1;
  const singAmount = useSingAmount(onsetCount);
  const hopPhase = useHopPhase(hopDurationMs, birdIndex);
  const hopAmount = useDerivedValue(() => Math.abs(Math.sin(Math.PI * hopPhase.get())));
  const wingLift = useDerivedValue(() => motionScale * Math.max(singAmount.get(), hopAmount.get()));
  const smileAmount = useDerivedValue(() => (hopDurationMs > 0 ? 1 : singAmount.get()));

  const glowStyle = useAnimatedStyle(() => ({ opacity: singAmount.get() }));
  const labelStyle = useAnimatedStyle(() => ({ opacity: singAmount.get() }));
  const birdStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -HOP_HEIGHT * size * hopAmount.get() },
      { scale: 1 + SONG_GROWTH * motionScale * singAmount.get() },
      { scaleX: isFacingLeft ? -1 : 1 },
    ],
  }));

  return (
    <View style={[styles.root, getRectStyle(artBounds)]}>
      <Animated.View
        style={[
          getRectStyle(createCentredRect({ x: size / 2, y: size * 0.45 }, size * GLOW_SIZE)),
          glowStyle,
        ]}
      >
        <Sprite asset={memorySprites[`glow${note}`]} />
      </Animated.View>
      <Animated.View style={[styles.bird, birdStyle]}>
        <Bird
          colour={BIRD_COLOURS_BY_NOTE[note]}
          bounds={getLocalRect(artBounds)}
          characterIndex={birdIndex}
          singAmount={singAmount}
          smileAmount={smileAmount}
          wingLift={wingLift}
        />
      </Animated.View>
      <Animated.View style={[styles.label, labelStyle]}>
        <NoteLabel note={note} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  root: { pointerEvents: 'none' },
  bird: { ...StyleSheet.absoluteFill, transformOrigin: 'bottom' },
  label: { position: 'absolute', left: 0, right: 0, top: '100%' },
});
