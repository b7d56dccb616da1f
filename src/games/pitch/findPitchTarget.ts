import { getDistanceToRect, type Point, type Rect } from '../../layout/geometry';
import { findNearestTarget } from '../../layout/touchTargets';
import { CHORDS, type Chord } from '../../music/chords';
import { getSpiderBounds, type PitchLayout } from './pitchLayout';

type PitchTarget = { bounds: Rect } & (
  | { kind: 'spider' | 'thread'; index: number }
  | { kind: 'chord'; chord: Chord }
  | { kind: 'web' }
);

/** Returns the targets from front to back. */
function listTargets(layout: PitchLayout, spiderSteps: readonly number[]): PitchTarget[] {
  const chordButtons = CHORDS.map((chord, index): PitchTarget => {
    return { kind: 'chord', chord, bounds: layout.chordButtons[index] };
  });
  const spiders = spiderSteps.map((step, index): PitchTarget => {
    return { kind: 'spider', index, bounds: getSpiderBounds(layout, index, step) };
  });
  const threads = layout.threads.map((bounds, index): PitchTarget => {
    return { kind: 'thread', index, bounds };
  });
  return [...chordButtons, ...spiders, ...threads, { kind: 'web', bounds: layout.webTouchArea }];
}

/** Returns the frontmost target under `point`, or else the nearest one within the tolerance. */
export function findPitchTarget(
  layout: PitchLayout,
  spiderSteps: readonly number[],
  point: Point,
): PitchTarget | undefined {
  const targets = listTargets(layout, spiderSteps);
  const frontTarget = targets.find(({ bounds }) => getDistanceToRect(point, bounds) === 0);
  return frontTarget ?? findNearestTarget(targets, point);
}
