import { clamp, getDistance, type Point } from '../../layout/geometry';

/** The fraction of each step that the handle gains or loses to reach the finger. */
const HANDLE_CORRECTION_RATIO = 0.5;

export interface Crank {
  axis: Point;
  /** The radius of the circle that the handle travels. */
  handleRadius: number;
}

/** Returns the equivalent of `angle` between -π and π. */
export function wrapAngle(angle: number): number {
  'worklet';
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

export function getAngleAround(axis: Point, point: Point): number {
  'worklet';
  return Math.atan2(point.y - axis.y, point.x - axis.x);
}

export function getPointOnCircle(centre: Point, radius: number, angle: number): Point {
  'worklet';
  return { x: centre.x + radius * Math.cos(angle), y: centre.y + radius * Math.sin(angle) };
}

/**
 * Returns the angle by which a finger that moves from `start` to `end` turns the crank. Near the
 * axis a tiny movement sweeps up to half a turn, so the distance travelled limits the angle.
 */
export function computeSweptAngle({ axis, handleRadius }: Crank, start: Point, end: Point): number {
  const angle = wrapAngle(getAngleAround(axis, end) - getAngleAround(axis, start));
  const maxAngle = getDistance(start, end) / (handleRadius / 2);
  return clamp(angle, -maxAngle, maxAngle);
}

/** Turns the handle by about `sweptAngle`, so that it comes under the finger without a jump. */
export function advanceHandle(
  handleAngle: number,
  sweptAngle: number,
  fingerAngle: number,
): number {
  'worklet';
  const turnedAngle = handleAngle + sweptAngle;
  const maxCorrection = Math.abs(sweptAngle) * HANDLE_CORRECTION_RATIO;
  return turnedAngle + clamp(wrapAngle(fingerAngle - turnedAngle), -maxCorrection, maxCorrection);
}
