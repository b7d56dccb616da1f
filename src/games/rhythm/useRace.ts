import { useEffect, useMemo, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSoundPlayer } from '../../audio/SoundProvider';
import {
  useDeclareSceneMode,
  useGuidance,
  useIsSceneRunning,
} from '../../guidance/GuidanceContext';
import { NOTE_VALUES, RACE_DURATION_MS, type NoteValue } from '../../music/noteValues';
import { BEFORE_RUN_TIME_MS } from './hopRules';
import { START_LATENCY_MS } from './RaceClock';
import { PREVIEW_DURATION_MS, RacePlayer } from './RacePlayer';
import { useRunClock, type RunClock } from './useRunClock';

export type RacePhase = 'ready' | 'running' | 'finished';

interface Race {
  phase: RacePhase;
  audibleLanes: readonly NoteValue[];
  hasToggledLane: boolean;
  timeMs: SharedValue<number>;
  /** Each runs while its hare hops on the spot, between races. */
  previewClocks: Record<NoteValue, RunClock>;
  /** The JavaScript thread's copy of `timeMs`, for hit tests. */
  getTime(): number;
  start(): void;
  toggleLane(noteValue: NoteValue): void;
}

export function useRace(): Race {
  const soundPlayer = useSoundPlayer();
  const { narrator, conceptNamer } = useGuidance();
  const isSceneRunning = useIsSceneRunning();
  const player = useMemo(() => new RacePlayer(soundPlayer), [soundPlayer]);
  const raceClock = useRunClock(RACE_DURATION_MS);
  const previewClocks = {
    half: useRunClock(PREVIEW_DURATION_MS),
    quarter: useRunClock(PREVIEW_DURATION_MS),
    eighth: useRunClock(PREVIEW_DURATION_MS),
  };
  const [phase, setPhase] = useState<RacePhase>('ready');
  const [audibleLanes, setAudibleLanes] = useState<readonly NoteValue[]>(NOTE_VALUES);
  const [hasToggledLane, setHasToggledLane] = useState(false);

  useDeclareSceneMode(phase === 'running' ? 'performing' : 'free');
  // An interruption pauses the audio but not the clock, so the hares return to the start.
  if (phase === 'running' && !isSceneRunning) setPhase('ready');
  useEffect(() => {
    if (!isSceneRunning) return undefined;
    return () => {
      if (player.positionMs !== undefined) raceClock.reset();
      player.stop();
    };
  }, [isSceneRunning, player, raceClock]);
  // In an effect, after the explanation's cleanup: silence would otherwise start its next line.
  useEffect(() => {
    if (phase === 'running') narrator.stop();
  }, [narrator, phase]);

  return {
    phase,
    audibleLanes,
    hasToggledLane,
    timeMs: raceClock.timeMs,
    previewClocks,
    getTime: () =>
      player.positionMs ?? (phase === 'finished' ? RACE_DURATION_MS : BEFORE_RUN_TIME_MS),
    start() {
      // A child who keeps tapping the flag would otherwise never see the finish.
      if (player.positionMs !== undefined || !isSceneRunning) return;
      player.start({ onPositionChange: raceClock.runFrom, onFinish: () => setPhase('finished') });
      conceptNamer.cancel();
      setPhase('running');
    },
    toggleLane(noteValue) {
      player.toggleLane(noteValue);
      if (player.positionMs === undefined) {
        previewClocks[noteValue].runFrom(-START_LATENCY_MS);
        conceptNamer.nameConcept(`narr_word_${noteValue}`);
      }
      setAudibleLanes(player.audibleLanes);
      setHasToggledLane(true);
    },
  };
}
