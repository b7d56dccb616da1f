import { findSnapIndex } from './findSnapIndex';

const SNAP_OFFSETS = [0, 300, 600, 900];

it('advances after a short, slow drag', () => {
  expect(findSnapIndex(SNAP_OFFSETS, { startOffset: 300, endOffset: 320, velocity: 0 })).toBe(2);
});

it('goes back after a short drag the other way', () => {
  expect(findSnapIndex(SNAP_OFFSETS, { startOffset: 300, endOffset: 280, velocity: 0 })).toBe(0);
});

it('passes several positions after a fling', () => {
  expect(findSnapIndex(SNAP_OFFSETS, { startOffset: 0, endOffset: 200, velocity: 3 })).toBe(2);
});

it('stays at the end when dragged beyond it', () => {
  expect(findSnapIndex(SNAP_OFFSETS, { startOffset: 900, endOffset: 990, velocity: 1 })).toBe(3);
});

it('advances from an offset that was rounded down', () => {
  expect(findSnapIndex(SNAP_OFFSETS, { startOffset: 299.5, endOffset: 320, velocity: 0 })).toBe(2);
});
