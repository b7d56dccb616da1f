import {
  computeWalk,
  isBirdInView,
  MAX_WALK_DURATION_MS,
  MIN_WALK_DURATION_MS,
  OFF_SCREEN_MARGIN,
} from './birdWalk';

const VISIBLE_RANGE = { left: 1000, right: 2200 };

it('crosses the whole window in the maximum duration', () => {
  expect(computeWalk(1000, 2200, VISIBLE_RANGE).durationMs).toBe(MAX_WALK_DURATION_MS);
});

it('takes the minimum duration when already at the stop', () => {
  expect(computeWalk(1500, 1500, VISIBLE_RANGE).durationMs).toBe(MIN_WALK_DURATION_MS);
});

it('faces left for a stop on the left', () => {
  expect(computeWalk(1500, 1100, VISIBLE_RANGE).direction).toBe(-1);
});

it('starts where the bird stands when she is in view', () => {
  expect(computeWalk(1234, 2000, VISIBLE_RANGE).startX).toBe(1234);
});

it('enters at the edge of the window from far away', () => {
  expect(computeWalk(200, 1500, VISIBLE_RANGE).startX).toBe(VISIBLE_RANGE.left - OFF_SCREEN_MARGIN);
});

it('counts a bird cut by the edge of the window as out of view', () => {
  expect(isBirdInView(VISIBLE_RANGE.right - 10, VISIBLE_RANGE)).toBe(false);
});
