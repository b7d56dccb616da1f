import { NOTE_VALUE_DURATIONS_MS, RACE_DURATION_MS, type NoteValue } from '../../music/noteValues';

export type HarePose = 'sit' | 'crouch' | 'stretch' | 'land';

export interface Hop {
  pose: HarePose;
  /** From 0 at take-off to 1 at landing; 0 on the ground. */
  flightProgress: number;
  /** The fraction of the whole run that the hare has covered. */
  runProgress: number;
  landedCount: number;
}

/** A hare crouches for this long before its first take-off, and after its last landing. */
export const CROUCH_DURATION_MS = 150;
/** A time at which the hare still sits at the start. */
export const BEFORE_RUN_TIME_MS = -2 * CROUCH_DURATION_MS;

/** The fraction of a note spent in the air. The hare crouches for the remainder. */
const FLIGHT_FRACTION = 0.8;
const LAND_POSE_FLIGHT_PROGRESS = 0.62;

/** Returns the number of hops in a race. */
export function getHopCount(noteValue: NoteValue): number {
  return RACE_DURATION_MS / NOTE_VALUE_DURATIONS_MS[noteValue];
}

function createGroundHop(pose: HarePose, landedCount: number, hopCount: number): Hop {
  'worklet';
  return { pose, flightProgress: 0, runProgress: landedCount / hopCount, landedCount };
}

/**
 * Returns a hare's state at `timeMs` after the first note of a run. Each take-off is on a note's
 * onset. The last flight lasts its whole note, so every note value lands at `runDurationMs`.
 */
export function computeHop(noteValue: NoteValue, timeMs: number, runDurationMs: number): Hop {
  'worklet';
  const hopCount = runDurationMs / NOTE_VALUE_DURATIONS_MS[noteValue];
  if (timeMs < 0) {
    return createGroundHop(timeMs < -CROUCH_DURATION_MS ? 'sit' : 'crouch', 0, hopCount);
  }
  if (timeMs >= runDurationMs) {
    const pose = timeMs < runDurationMs + CROUCH_DURATION_MS ? 'crouch' : 'sit';
    return createGroundHop(pose, hopCount, hopCount);
  }

  const notePosition = timeMs / NOTE_VALUE_DURATIONS_MS[noteValue];
  const hopIndex = Math.floor(notePosition);
  const flightFraction = hopIndex === hopCount - 1 ? 1 : FLIGHT_FRACTION;
  const flightProgress = (notePosition - hopIndex) / flightFraction;
  if (flightProgress >= 1) return createGroundHop('crouch', hopIndex + 1, hopCount);
  return {
    pose: flightProgress < LAND_POSE_FLIGHT_PROGRESS ? 'stretch' : 'land',
    flightProgress,
    runProgress: (hopIndex + flightProgress) / hopCount,
    landedCount: hopIndex,
  };
}

/** Returns the height of the hop's parabola, from 0 on the ground to 1 at its top. */
export function computeLift({ flightProgress }: Hop): number {
  'worklet';
  return 4 * flightProgress * (1 - flightProgress);
}
