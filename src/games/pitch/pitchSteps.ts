import { clamp } from '../../layout/geometry';
import { NOTES } from '../../music/notes';

/** A step is an index into `NOTES`: 0 at the bottom of a thread and `TOP_STEP` at its top. */
export const TOP_STEP = NOTES.length - 1;

/** Returns the fractional step at `y`, which is measured downwards from the top step. */
export function computeThreadPosition(y: number, threadLength: number): number {
  return clamp((1 - y / threadLength) * TOP_STEP, 0, TOP_STEP);
}

export function computePitchStep(y: number, threadLength: number): number {
  return Math.round(computeThreadPosition(y, threadLength));
}

/** Returns the steps after `startStep`, up to and including `endStep`. */
export function listCrossedSteps(startStep: number, endStep: number): number[] {
  const direction = Math.sign(endStep - startStep);
  const length = Math.abs(endStep - startStep);
  return Array.from({ length }, (_, index) => startStep + direction * (index + 1));
}
