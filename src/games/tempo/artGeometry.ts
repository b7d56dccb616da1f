import { RADIANS_PER_DEGREE } from '../../layout/geometry';

// Coordinates are user units of the drawings in scripts/art/drawings/tempo. Angles are radians,
// clockwise from the positive x axis.

export const CLEARING = { width: 1600, height: 1400, groundY: 1200 };

/** The bear and his organ. */
export const ORGAN_GRINDER = {
  width: 1000,
  height: 900,
  groundY: 870,
  hips: { x: 255, y: 700 },
  neck: { x: 280, y: 360 },
  shoulder: { x: 390, y: 440 },
  elbow: { x: 494, y: 548.1 },
  upperArmLength: 150,
  forearmLength: 180,
  crankAxis: { x: 605, y: 550 },
  handleRadius: 110,
  flywheelRadius: 180,
  pipeTops: { x: 680, y: 170 },
  birdPerch: { x: 885, y: 322 },
};

/** The angles at which the moving parts of `ORGAN_GRINDER` are drawn. */
export const DRAWN_ANGLES = {
  crank: -70 * RADIANS_PER_DEGREE,
  upperArm: 46.1 * RADIANS_PER_DEGREE,
  forearm: -34.3 * RADIANS_PER_DEGREE,
};

export const SPEED_DIAL = {
  width: 760,
  height: 320,
  needleAxis: { x: 380, y: 214 },
  shelfY: 236,
  ropeXs: [30, 730],
};

export const ROPE = { width: 100, height: 700 };
