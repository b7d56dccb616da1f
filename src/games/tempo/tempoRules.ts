import { clamp } from '../../layout/geometry';

/** In radians per second: the crank speed that plays the song at rate 1. */
export const NOMINAL_ANGULAR_SPEED = 6.28;
/** In radians per second: below this speed the song pauses. */
export const MIN_ANGULAR_SPEED = 0.5;
export const MIN_RATE = 0.5;
export const MAX_RATE = 2;

const SMOOTHING_WINDOW_MS = 300;
const MAX_SLOW_RATE = 0.7;
const MIN_FAST_RATE = 1.4;
/** A range extends by this factor once it is entered, so an uneven turn does not flicker. */
const RANGE_HYSTERESIS = 1.15;

export type TempoRange = 'slow' | 'medium' | 'fast';

export interface CrankMovement {
  /** In radians; positive is clockwise. */
  angle: number;
  durationMs: number;
}

/**
 * Returns the movements that fill the smoothing window once `movement` is added, newest first.
 * The window counts the time of movements only, so a briefly lifted finger keeps its speed.
 */
export function addMovement(
  recentMovements: readonly CrankMovement[],
  movement: CrankMovement,
): CrankMovement[] {
  const keptMovements: CrankMovement[] = [];
  let remainingMs = SMOOTHING_WINDOW_MS;
  for (const { angle, durationMs } of [movement, ...recentMovements]) {
    if (durationMs >= remainingMs) {
      keptMovements.push({ angle: (angle * remainingMs) / durationMs, durationMs: remainingMs });
      break;
    }
    keptMovements.push({ angle, durationMs });
    remainingMs -= durationMs;
  }
  return keptMovements;
}

/** Returns the mean speed over the smoothing window, in radians per second, in either direction. */
export function computeAngularSpeed(recentMovements: readonly CrankMovement[]): number {
  const totalAngle = recentMovements.reduce((sum, { angle }) => sum + Math.abs(angle), 0);
  return totalAngle / (SMOOTHING_WINDOW_MS / 1000);
}

export function computeTempoRate(angularSpeed: number): number {
  return clamp(angularSpeed / NOMINAL_ANGULAR_SPEED, MIN_RATE, MAX_RATE);
}

export function getTempoRange(rate: number, currentRange?: TempoRange): TempoRange {
  const maxSlowRate = MAX_SLOW_RATE * (currentRange === 'slow' ? RANGE_HYSTERESIS : 1);
  const minFastRate = MIN_FAST_RATE / (currentRange === 'fast' ? RANGE_HYSTERESIS : 1);
  if (rate <= maxSlowRate) return 'slow';
  return rate >= minFastRate ? 'fast' : 'medium';
}
