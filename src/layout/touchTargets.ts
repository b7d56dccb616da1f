import { getCentre, getDistance, getDistanceToRect, type Point, type Rect } from './geometry';

export const MIN_TARGET_SIZE = 64;

/** A touch this close to a target's bounds, in points, still selects it. */
export const TOUCH_TOLERANCE = 32;

/**
 * Returns the target whose bounds are nearest to `point`, within `TOUCH_TOLERANCE`.
 * Where bounds overlap, the nearest centre is selected.
 */
export function findNearestTarget<Target extends { bounds: Rect }>(
  targets: readonly Target[],
  point: Point,
): Target | undefined {
  return targets
    .map((target) => ({
      target,
      edgeDistance: getDistanceToRect(point, target.bounds),
      centreDistance: getDistance(point, getCentre(target.bounds)),
    }))
    .filter(({ edgeDistance }) => edgeDistance <= TOUCH_TOLERANCE)
    .sort((a, b) => a.edgeDistance - b.edgeDistance || a.centreDistance - b.centreDistance)[0]
    ?.target;
}
