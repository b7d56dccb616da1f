import { getDistance, RADIANS_PER_DEGREE } from '../../layout/geometry';
import { DRAWN_ANGLES, ORGAN_GRINDER } from './artGeometry';
import { computeBearPose, rotatePoint } from './bearPose';
import { getPointOnCircle } from './crankAngles';

const { hips, shoulder, elbow, crankAxis, handleRadius, upperArmLength, forearmLength } =
  ORGAN_GRINDER;

describe('computeBearPose', () => {
  it('keeps the paw on the handle through a whole turn', () => {
    for (let degrees = 0; degrees < 360; degrees += 5) {
      const crankAngle = degrees * RADIANS_PER_DEGREE;
      const { lean, upperArmAngle, forearmAngle } = computeBearPose(crankAngle);
      const posedElbow = getPointOnCircle(shoulder, upperArmLength, upperArmAngle);
      const paw = rotatePoint(
        getPointOnCircle(posedElbow, forearmLength, forearmAngle),
        hips,
        lean,
      );
      const handle = getPointOnCircle(crankAxis, handleRadius, crankAngle);
      expect(getDistance(paw, handle)).toBeCloseTo(0);
    }
  });
});

describe('the drawn pose', () => {
  it('has the elbow at the end of the upper arm', () => {
    const upperArmEnd = getPointOnCircle(shoulder, upperArmLength, DRAWN_ANGLES.upperArm);
    expect(getDistance(upperArmEnd, elbow)).toBeLessThan(1);
  });

  it('has the paw on the handle', () => {
    const paw = getPointOnCircle(elbow, forearmLength, DRAWN_ANGLES.forearm);
    const handle = getPointOnCircle(crankAxis, handleRadius, DRAWN_ANGLES.crank);
    expect(getDistance(paw, handle)).toBeLessThan(1);
  });
});
