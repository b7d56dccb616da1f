import { useEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useReplayableProgress } from '../../animation/progressAnimations';
import { useSoundPlayer } from '../../audio/SoundProvider';
import { useGuidance } from '../../guidance/GuidanceContext';
import type { Chord } from '../../music/chords';
import { DEFAULT_CHORD, PitchController, type PitchConcept } from './PitchController';

const RIPPLE_DURATION_MS = 1800;
/** Long enough to be still on screen when the narrator says its word. */
const CUE_DURATION_MS = 4500;

interface PitchGame {
  controller: PitchController;
  selectedChord: Chord;
  rippleProgress: SharedValue<number>;
  cueConcept: PitchConcept;
  cueProgress: SharedValue<number>;
}

/** Connects a `PitchController` to the screen's sounds, narrator and animations. */
export function usePitchGame(): PitchGame {
  const soundPlayer = useSoundPlayer();
  const { conceptNamer } = useGuidance();
  const [selectedChord, setSelectedChord] = useState(DEFAULT_CHORD);
  const [cueConcept, setCueConcept] = useState<PitchConcept>('high');
  const [rippleProgress, replayRipple] = useReplayableProgress(RIPPLE_DURATION_MS);
  const [cueProgress, replayCue] = useReplayableProgress(CUE_DURATION_MS);

  // Created once: its dependencies are stable while a game is open, and it must outlive a rotation.
  const [controller] = useState(
    () =>
      new PitchController({
        soundPlayer,
        onChordSelected: setSelectedChord,
        onWebPlayed: replayRipple,
        onConcept(concept) {
          setCueConcept(concept);
          replayCue();
          conceptNamer.nameConcept(`narr_word_${concept}`);
        },
      }),
  );
  useEffect(() => () => controller.stopClimbs(), [controller]);

  return { controller, selectedChord, rippleProgress, cueConcept, cueProgress };
}
