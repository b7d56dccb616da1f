import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FADE_TIMING } from '../../animation/fadeTiming';
import { sharedSprites } from '../../assets/images/shared';
import { CompanionBird } from '../../components/Bird/CompanionBird';
import { Sprite } from '../../components/Sprite';
import { TouchSurface } from '../../components/TouchSurface';
import { TouchTarget } from '../../components/TouchTarget';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useHintGesture } from '../../guidance/GuidanceContext';
import { getCentre, type Point } from '../../layout/geometry';
import { findNearestTarget } from '../../layout/touchTargets';
import { PENTATONIC_NOTES } from '../../music/notes';
import { COLOURS } from '../../ui/tokens';
import { BlossomShower } from './BlossomShower';
import { Hedge } from './Hedge';
import { MemoryBird } from './MemoryBird';
import { computeMemoryLayout } from './memoryLayout';
import { isGameWon, type MemorySequence } from './memoryRules';
import { CELEBRATION_DURATION_MS } from './MemorySession';
import { PhaseCue } from './PhaseCue';
import { Rainbow } from './Rainbow';
import { SequenceFlowers } from './SequenceFlowers';
import { useMemorySession } from './useMemorySession';

const SUCCESS_HOP_DURATION_MS = 1400;
/** Enough to show the gesture without giving a long sequence away. */
const HINT_NOTE_COUNT = 2;
const SCRIM_OPACITY = 0.32;

function getHopDurationMs(sequence: MemorySequence): number {
  if (isGameWon(sequence)) return CELEBRATION_DURATION_MS;
  return sequence.phase === 'completed' ? SUCCESS_HOP_DURATION_MS : 0;
}

export function MemoryPlayArea(): ReactNode {
  const { t } = useTranslation();
  const frame = useSceneFrame();
  const layout = useMemo(() => computeMemoryLayout(frame), [frame]);
  const { sequence, isInputLocked, heardCount, onsetCounts, tapBird } = useMemorySession();

  useHintGesture(() =>
    sequence.notes
      .slice(sequence.inputIndex, sequence.inputIndex + HINT_NOTE_COUNT)
      .map((note) => [getCentre(layout.birds[PENTATONIC_NOTES.indexOf(note)].bounds)]),
  );

  // The scenery pales while the child has to listen.
  const isScrimVisible = isInputLocked && sequence.phase !== 'completed';
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrimVisible ? SCRIM_OPACITY : 0, FADE_TIMING),
  }));

  const handlePointerDown = (pointer: Point): void => {
    const bird = findNearestTarget(layout.birds, pointer);
    if (bird) tapBird(bird.note);
  };

  return (
    <TouchSurface onPointerDown={handlePointerDown}>
      <Rainbow isVisible={isGameWon(sequence)} />
      <Hedge layout={layout} />
      <Animated.View style={[styles.scrim, scrimStyle]} />
      {isGameWon(sequence) && <BlossomShower />}
      <Sprite asset={sharedSprites.shadow} bounds={layout.companionShadow} />
      <CompanionBird bounds={layout.companion} />
      <PhaseCue phase={sequence.phase} bounds={layout.speechBubble} />
      <SequenceFlowers layout={layout} sequence={sequence} heardCount={heardCount} />
      {layout.birds.map((bird) => (
        <MemoryBird
          key={bird.note}
          layout={bird}
          onsetCount={onsetCounts[bird.note]}
          hopDurationMs={getHopDurationMs(sequence)}
        />
      ))}
      {layout.birds.map(({ note, bounds }) => (
        <TouchTarget
          key={note}
          testID={`memory-bird-${note}`}
          label={t(`memory.birds.${note}`)}
          aria-disabled={isInputLocked}
          bounds={bounds}
          onActivate={() => tapBird(note)}
        />
      ))}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: COLOURS.paper, pointerEvents: 'none' },
});
