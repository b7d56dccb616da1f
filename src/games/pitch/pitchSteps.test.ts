import { computePitchStep, listCrossedSteps } from './pitchSteps';

const THREAD_LENGTH = 700;

describe('computePitchStep', () => {
  it.each([
    ['the bottom', 700, 0],
    ['the top', 0, 7],
    ['just under the midpoint of two steps', 651, 0],
    ['just over the midpoint of two steps', 649, 1],
    ['below the thread', 900, 0],
    ['above the thread', -200, 7],
  ])('maps %s (y = %d) to step %d', (_, y, expectedStep) => {
    expect(computePitchStep(y, THREAD_LENGTH)).toBe(expectedStep);
  });
});

describe('listCrossedSteps', () => {
  it('lists a climb in rising order', () => {
    expect(listCrossedSteps(2, 5)).toEqual([3, 4, 5]);
  });

  it('lists a descent in falling order', () => {
    expect(listCrossedSteps(3, 0)).toEqual([2, 1, 0]);
  });

  it('is empty without movement', () => {
    expect(listCrossedSteps(4, 4)).toEqual([]);
  });
});
