import {
  addMovement,
  computeAngularSpeed,
  computeTempoRate,
  getTempoRange,
  type CrankMovement,
} from './tempoRules';

function measureSpeed(movements: CrankMovement[]): number {
  return computeAngularSpeed(movements.reduce<CrankMovement[]>(addMovement, []));
}

describe('computeTempoRate', () => {
  it.each([
    [0.5, 0.5],
    [3.14, 0.5],
    [6.28, 1],
    [9.42, 1.5],
    [12.56, 2],
    [40, 2],
  ])('maps %d rad/s to rate %d', (angularSpeed, expectedRate) => {
    expect(computeTempoRate(angularSpeed)).toBeCloseTo(expectedRate);
  });
});

describe('the smoothed angular speed', () => {
  const slowMovement = { angle: 0.2, durationMs: 100 };
  const fastMovement = { angle: 1, durationMs: 100 };

  it('is the mean of the last 300 ms', () => {
    expect(measureSpeed([slowMovement, slowMovement, fastMovement])).toBeCloseTo(1.4 / 0.3);
  });

  it('ignores movements older than 300 ms', () => {
    expect(measureSpeed([fastMovement, slowMovement, slowMovement, slowMovement])).toBeCloseTo(2);
  });

  it('counts only the part of a long movement that is inside the window', () => {
    expect(measureSpeed([{ angle: 1, durationMs: 1000 }])).toBeCloseTo(1);
  });

  it('counts both directions', () => {
    const reverseMovement = { angle: -1, durationMs: 100 };
    expect(measureSpeed([fastMovement, reverseMovement, reverseMovement])).toBeCloseTo(10);
  });

  it('stays finite when two touch events share a timestamp', () => {
    expect(measureSpeed([{ angle: 0.3, durationMs: 0 }])).toBeCloseTo(1);
  });
});

describe('getTempoRange', () => {
  it.each([
    [0.7, 'slow'],
    [0.71, 'medium'],
    [1.39, 'medium'],
    [1.4, 'fast'],
  ])('puts rate %d in the %s range', (rate, expectedRange) => {
    expect(getTempoRange(rate)).toBe(expectedRange);
  });

  it.each([
    ['slow', 0.8, 'slow'],
    ['slow', 0.81, 'medium'],
    ['fast', 1.22, 'fast'],
    ['fast', 1.21, 'medium'],
  ] as const)('from the %s range, puts rate %d in the %s range', (current, rate, expectedRange) => {
    expect(getTempoRange(rate, current)).toBe(expectedRange);
  });
});
