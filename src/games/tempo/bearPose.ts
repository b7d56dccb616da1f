import { clamp, RADIANS_PER_DEGREE, type Point } from '../../layout/geometry';
import { ORGAN_GRINDER } from './artGeometry';
import { getAngleAround, getPointOnCircle } from './crankAngles';

const MEAN_LEAN = 1.5 * RADIANS_PER_DEGREE;
const LEAN_AMPLITUDE = 4.5 * RADIANS_PER_DEGREE;

export interface BearPose {
  /** The rotation of the upper body around the hips. */
  lean: number;
  /** The directions of the two bones, before the lean is applied. */
  upperArmAngle: number;
  forearmAngle: number;
}

export function rotatePoint(point: Point, centre: Point, angle: number): Point {
  'worklet';
  const radius = Math.hypot(point.x - centre.x, point.y - centre.y);
  return getPointOnCircle(centre, radius, getAngleAround(centre, point) + angle);
}

/** Two-bone inverse kinematics: returns the pose that puts the paw on the handle, elbow down. */
export function computeBearPose(crankAngle: number): BearPose {
  'worklet';
  const { hips, shoulder, crankAxis, handleRadius, upperArmLength, forearmLength } = ORGAN_GRINDER;
  // The arm alone cannot reach the far side of the crank, so the bear leans towards it.
  const farthestAngle = getAngleAround(shoulder, crankAxis);
  const lean = MEAN_LEAN + LEAN_AMPLITUDE * Math.cos(crankAngle - farthestAngle);
  const handle = rotatePoint(getPointOnCircle(crankAxis, handleRadius, crankAngle), hips, -lean);

  const reach = Math.hypot(handle.x - shoulder.x, handle.y - shoulder.y);
  const shoulderCosine =
    (upperArmLength ** 2 + reach ** 2 - forearmLength ** 2) / (2 * upperArmLength * reach);
  const upperArmAngle = getAngleAround(shoulder, handle) + Math.acos(clamp(shoulderCosine, -1, 1));
  const elbow = getPointOnCircle(shoulder, upperArmLength, upperArmAngle);
  return { lean, upperArmAngle, forearmAngle: getAngleAround(elbow, handle) };
}
