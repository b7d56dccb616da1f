import { findNearestTarget } from './touchTargets';

const left = { bounds: { x: 0, y: 0, width: 64, height: 64 } };
const right = { bounds: { x: 100, y: 0, width: 64, height: 64 } };

it('selects a target 32 pt from the touch', () => {
  expect(findNearestTarget([left], { x: 96, y: 10 })).toBe(left);
});

it('selects nothing 33 pt from the touch', () => {
  expect(findNearestTarget([left], { x: 97, y: 10 })).toBeUndefined();
});

it('selects the nearer of two targets', () => {
  expect(findNearestTarget([left, right], { x: 83, y: 10 })).toBe(right);
});

it('selects the nearer centre where targets overlap', () => {
  const overlapping = { bounds: { ...left.bounds, x: 32 } };
  expect(findNearestTarget([left, overlapping], { x: 50, y: 32 })).toBe(overlapping);
});
