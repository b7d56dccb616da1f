import { advanceHandle, computeSweptAngle, getPointOnCircle, wrapAngle } from './crankAngles';

const CRANK = { axis: { x: 200, y: 200 }, handleRadius: 40 };

function measureSweptAngle(radius: number, startAngle: number, endAngle: number): number {
  return computeSweptAngle(
    CRANK,
    getPointOnCircle(CRANK.axis, radius, startAngle),
    getPointOnCircle(CRANK.axis, radius, endAngle),
  );
}

describe('computeSweptAngle', () => {
  it.each([25, 40, 150])('is the angle around the axis at radius %d', (radius) => {
    expect(measureSweptAngle(radius, 1, 1.3)).toBeCloseTo(0.3);
  });

  it('takes the short way across +π', () => {
    expect(measureSweptAngle(40, Math.PI - 0.1, -Math.PI + 0.1)).toBeCloseTo(0.2);
  });

  it('takes the short way across -π', () => {
    expect(measureSweptAngle(40, -Math.PI + 0.1, Math.PI - 0.1)).toBeCloseTo(-0.2);
  });

  it('stays small when a finger crosses the axis', () => {
    expect(Math.abs(measureSweptAngle(2, 0, Math.PI))).toBeCloseTo(0.2);
  });

  it('is 0 for a movement straight away from the axis', () => {
    expect(computeSweptAngle(CRANK, { x: 230, y: 200 }, { x: 290, y: 200 })).toBe(0);
  });
});

describe('advanceHandle', () => {
  it('keeps a handle that is under the finger there', () => {
    expect(advanceHandle(1, 0.2, 1.2)).toBeCloseTo(1.2);
  });

  it('never moves the handle backwards to meet the finger', () => {
    expect(advanceHandle(1, 0.2, -1)).toBeGreaterThan(1);
  });

  it('brings the handle under the finger within one turn', () => {
    let handleAngle = 3;
    let fingerAngle = 0;
    while (fingerAngle < 2 * Math.PI) {
      fingerAngle += 0.1;
      handleAngle = advanceHandle(handleAngle, 0.1, fingerAngle);
    }
    expect(wrapAngle(handleAngle - fingerAngle)).toBeCloseTo(0);
  });
});
