import { getCentre } from '../../layout/geometry';
import { computeGarlandStars } from './garlandLayout';

const ORIGIN = { x: 0, y: 0 };

describe('computeGarlandStars', () => {
  it('arches above a level branch', () => {
    const centres = computeGarlandStars(ORIGIN, { x: 200, y: 0 }, 1).map(getCentre);

    expect(centres.every(({ y }) => y < 0)).toBe(true);
  });

  it('arches to the left of a climbing branch', () => {
    const centres = computeGarlandStars(ORIGIN, { x: 0, y: -200 }, 1).map(getCentre);

    expect(centres.every(({ x }) => x < 0)).toBe(true);
  });

  it('links the two nearest owls with more than one star', () => {
    expect(computeGarlandStars(ORIGIN, { x: 52, y: 0 }, 1).length).toBeGreaterThan(1);
  });
});
